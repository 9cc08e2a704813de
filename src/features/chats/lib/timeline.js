import { convertToCalendarDate } from '../../../domain/dates';

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

function isSameGroup(previous, message) {
  return (
    previous?.senderId === message.senderId &&
    previous.kind !== 'system' &&
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) < MAX_GROUP_INTERVAL_MS
  );
}

/** Returns the first message of others after `readSequence`, unless it may be on a page not yet loaded. */
export function findFirstUnreadMessage({ messages, hasOlder }, readSequence, memberId) {
  if (hasOlder && messages[0].sequence > readSequence) {
    return undefined;
  }
  return messages.find(
    (message) =>
      message.sequence > readSequence &&
      message.senderId !== memberId &&
      message.kind !== 'system' &&
      !message.deletedAt,
  );
}

/**
 * Returns the conversation's rows, newest first: `{message, startsDay, startsUnread, startsGroup}`.
 * Outbox entries follow the stored messages. They have no `sequence`.
 */
export function buildTimeline(messages, outboxEntries, firstUnreadId) {
  const storedIds = new Set(messages.map((message) => message.id));
  const allMessages = [...messages, ...outboxEntries.filter((entry) => !storedIds.has(entry.id))];
  const dates = allMessages.map((message) => convertToCalendarDate(message.createdAt));
  return allMessages
    .map((message, index) => {
      const startsDay = dates[index] !== dates[index - 1];
      const startsUnread = message.id === firstUnreadId;
      const startsGroup = startsDay || startsUnread || !isSameGroup(allMessages[index - 1], message);
      return { message, startsDay, startsUnread, startsGroup };
    })
    .reverse();
}

/** Returns "sending", "failed", "sent" or "read" for one of the member's own messages. */
export function getDeliveryStatus(message, othersReadSequence) {
  if (message.sequence === undefined) {
    return message.errorCode ? 'failed' : 'sending';
  }
  return message.sequence <= othersReadSequence ? 'read' : 'sent';
}
