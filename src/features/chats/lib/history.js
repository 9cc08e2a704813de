/**
 * @typedef {object} History The newest part of a chat, with no message missing between its ends.
 * @property {import('../../../api/schema').components['schemas']['MessageRead'][]} messages Oldest first.
 * @property {number} revision Every change up to this revision of the chat is applied.
 * @property {boolean} hasOlder
 */

export const PAGE_SIZE = 50;

function getLastRevision(messages, initialRevision) {
  return messages.reduce((revision, message) => Math.max(revision, message.revision), initialRevision);
}

/** @returns {History} */
export function createHistory({ items, nextCursor }) {
  return { messages: items, revision: getLastRevision(items, 0), hasOlder: nextCursor !== null };
}

export function createQuote({ id, senderId, text, file, deletedAt }) {
  return { id, senderId, text, file, deletedAt };
}

/** `changes` must hold every change after `history.revision`. Earlier and repeated ones are harmless. */
export function applyChanges(history, changes) {
  const messagesById = new Map(history.messages.map((message) => [message.id, message]));
  const changesById = new Map();
  for (const change of changes) {
    if (change.revision > (messagesById.get(change.id)?.revision ?? 0)) {
      messagesById.set(change.id, change);
      changesById.set(change.id, change);
    }
  }

  // A change to a message before the first one held would leave a gap. It arrives with its page instead.
  const firstSequence = history.hasOlder ? history.messages[0].sequence : 0;
  const messages = [...messagesById.values()]
    .filter((message) => message.sequence >= firstSequence)
    .sort((first, second) => first.sequence - second.sequence)
    .map((message) => {
      const quotedMessage = changesById.get(message.replyTo?.id);
      return quotedMessage ? { ...message, replyTo: createQuote(quotedMessage) } : message;
    });
  return { ...history, messages, revision: getLastRevision(changes, history.revision) };
}

/** Adds the page before `anchorId`, unless the history has stopped starting with that message. */
export function prependPage(history, anchorId, { items, nextCursor }) {
  if (history.messages[0]?.id !== anchorId) {
    return history;
  }
  return { ...history, messages: [...items, ...history.messages], hasOlder: nextCursor !== null };
}

export function keepNewestPage(history) {
  if (history.messages.length <= PAGE_SIZE) {
    return history;
  }
  return { ...history, messages: history.messages.slice(-PAGE_SIZE), hasOlder: true };
}
