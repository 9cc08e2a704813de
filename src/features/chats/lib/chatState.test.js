import { buildChat, buildMessage } from '../../../../test/support/chatFactories';
import {
  applyLastMessage,
  applyUnreadState,
  countUnreadMessages,
  isChatHidden,
  mergeFetchedChat,
} from './chatState';

test('an unread count from before the last read is ignored', () => {
  const chat = buildChat({ revision: 3, readSequence: 3, unreadCount: 0 });

  expect(applyUnreadState(chat, { revision: 3, readSequence: 0, unreadCount: 3 })).toBe(chat);
});

test('an edit of an earlier message keeps the preview', () => {
  const chat = buildChat({ lastMessage: buildMessage(2) });

  expect(applyLastMessage(chat, buildMessage(1, { revision: 3 }))).toBe(chat);
});

test('a slow list response does not undo the events that overtook it', () => {
  const liveFields = { revision: 2, unreadCount: 2, lastMessage: buildMessage(2) };
  const fetchedChat = buildChat({
    title: 'Renamed',
    revision: 1,
    unreadCount: 1,
    lastMessage: buildMessage(1),
  });

  expect(mergeFetchedChat(buildChat(liveFields), fetchedChat)).toEqual({ ...fetchedChat, ...liveFields });
});

test('muted chats are left out of the total', () => {
  const chats = [buildChat({ unreadCount: 2 }), buildChat({ unreadCount: 5, isMuted: true })];

  expect(countUnreadMessages(chats)).toBe(2);
});

test('hidden chats are left out of the total', () => {
  const chat = buildChat({ unreadCount: 2, hiddenSequence: 2, lastMessage: buildMessage(2) });

  expect(countUnreadMessages([chat])).toBe(0);
});

test.each([
  ['an empty chat that was never hidden', { hiddenSequence: null }, false],
  ['a cached chat that lacks the field', { hiddenSequence: undefined }, false],
  ['an empty chat that was hidden', { hiddenSequence: 0 }, true],
  ['a chat hidden at its last message', { hiddenSequence: 2, lastMessage: buildMessage(2) }, true],
  ['a hidden chat with a later message', { hiddenSequence: 2, lastMessage: buildMessage(3) }, false],
])('isChatHidden of %s', (_description, fields, expectedResult) => {
  expect(isChatHidden(buildChat(fields))).toBe(expectedResult);
});
