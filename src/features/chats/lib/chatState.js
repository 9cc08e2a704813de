// Events and responses arrive in any order, so each function keeps the later of two states.

export function applyUnreadState(chat, { unreadCount, readSequence, revision }) {
  const isOutdated = revision < chat.revision || readSequence < chat.readSequence;
  return isOutdated ? chat : { ...chat, unreadCount, readSequence, revision };
}

export function applyOthersReadSequence(chat, readSequence) {
  return readSequence > chat.othersReadSequence ? { ...chat, othersReadSequence: readSequence } : chat;
}

export function applyLastMessage(chat, message) {
  const { sequence, revision } = chat.lastMessage ?? { sequence: 0, revision: 0 };
  const isLater = message.sequence === sequence ? message.revision > revision : message.sequence > sequence;
  return isLater ? { ...chat, lastMessage: message, lastActivityAt: message.createdAt } : chat;
}

/** Returns `fetchedChat` with whatever events put into `cachedChat` while it was being fetched. */
export function mergeFetchedChat(cachedChat, fetchedChat) {
  if (!cachedChat) {
    return fetchedChat;
  }
  const chat = applyOthersReadSequence(
    applyUnreadState(fetchedChat, cachedChat),
    cachedChat.othersReadSequence,
  );
  return cachedChat.lastMessage ? applyLastMessage(chat, cachedChat.lastMessage) : chat;
}

export function sortByActivity(chats) {
  return [...chats].sort(
    (first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt),
  );
}

/** True from the member's removal of the chat from their list until its next message. */
export function isChatHidden({ hiddenSequence = null, lastMessage }) {
  return hiddenSequence !== null && (lastMessage?.sequence ?? 0) <= hiddenSequence;
}

/** Muted and hidden chats do not count towards the tab's badge. */
export function countUnreadMessages(chats) {
  return chats
    .filter((chat) => !chat.isMuted && !isChatHidden(chat))
    .reduce((total, chat) => total + chat.unreadCount, 0);
}
