import { buildChat, buildMessage } from '../../../../test/support/chatFactories';
import { applyLastMessage, applyUnreadState, countUnreadMessages, mergeFetchedChat } from './chatState';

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
