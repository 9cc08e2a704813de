import { buildMessage, buildMessages } from '../../../../test/support/chatFactories';
import { buildTimeline, findFirstUnreadMessage } from './timeline';

test('each day starts with a separator', () => {
  const messages = [buildMessage(1, { createdAt: '2027-01-10T09:00:00Z' }), ...buildMessages(2, 3)];

  expect(buildTimeline(messages, []).map((row) => row.startsDay)).toEqual([false, true, true]);
});

test('an outbox entry that the server has stored shows once', () => {
  const message = buildMessage(1);

  const rows = buildTimeline([message], [{ ...message, sequence: undefined }]);

  expect(rows.map((row) => row.message)).toEqual([message]);
});

test('the unread divider skips the reader’s own messages', () => {
  const messages = [buildMessage(1), buildMessage(2, { senderId: 'reader' }), buildMessage(3)];

  expect(findFirstUnreadMessage({ messages, hasOlder: false }, 1, 'reader').sequence).toBe(3);
});

test('there is no unread divider until its page is loaded', () => {
  expect(
    findFirstUnreadMessage({ messages: buildMessages(50, 51), hasOlder: true }, 10, 'reader'),
  ).toBeUndefined();
});
