import { buildMessage, buildMessages } from '../../../../test/support/chatFactories';
import { applyChanges, createHistory, createQuote, keepNewestPage, prependPage } from './history';

const createPartialHistory = (items) => createHistory({ items, nextCursor: 'older' });

test('an edit of a message that is not held advances the revision only', () => {
  const history = createPartialHistory(buildMessages(5, 6));

  const result = applyChanges(history, [buildMessage(1, { revision: 7 })]);

  expect(result).toEqual({ ...history, revision: 7 });
});

test('an earlier version never replaces a later one', () => {
  const history = createPartialHistory([buildMessage(1, { revision: 2, text: 'Edited' })]);

  expect(applyChanges(history, [buildMessage(1)]).messages[0].text).toBe('Edited');
});

test('deleting a message erases its quotes', () => {
  const history = createPartialHistory([buildMessage(5, { replyTo: createQuote(buildMessage(1)) })]);

  const result = applyChanges(history, [
    buildMessage(1, { revision: 6, text: '', deletedAt: '2027-01-11T10:00:00Z' }),
  ]);

  expect(result.messages[0].replyTo.text).toBe('');
});

test('an older page is dropped if the history was replaced while it loaded', () => {
  const history = createPartialHistory(buildMessages(90, 91));

  expect(prependPage(history, 'message-5', { items: buildMessages(3, 4), nextCursor: null })).toBe(history);
});

test('a trimmed history can page back again', () => {
  const history = createHistory({ items: buildMessages(1, 60), nextCursor: null });

  expect(keepNewestPage(history)).toEqual({ messages: buildMessages(11, 60), revision: 60, hasOlder: true });
});
