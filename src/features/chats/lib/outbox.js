// The stored list of messages that the server has not confirmed. An entry with an `errorCode` has failed.
import { isTransientError } from '../../../api';
import { memberValueChanged, selectMembership } from '../../../store';

export const OUTBOX_KEY = 'chatOutbox';

function updateOutbox(memberId, changeEntries) {
  return (dispatch, getState) => {
    const entries = getState().memberValues[memberId]?.[OUTBOX_KEY] ?? [];
    dispatch(memberValueChanged({ memberId, key: OUTBOX_KEY, value: changeEntries(entries) }));
  };
}

const clearError = (entry) => ({ ...entry, errorCode: null, isRetryable: false });

/** Queues again the entries that failed on the connection: those of `chatId`, or of every chat. */
function clearTransientErrors(entries, chatId) {
  return entries.map((entry) =>
    entry.isRetryable && (!chatId || entry.chatId === chatId) ? clearError(entry) : entry,
  );
}

export function retryEntries(memberId, chatId) {
  return updateOutbox(memberId, (entries) => clearTransientErrors(entries, chatId));
}

/** The chat's failed entries are queued again first, so that `entry` does not overtake them. */
export function addEntry(entry) {
  return updateOutbox(entry.senderId, (entries) => [
    ...clearTransientErrors(entries, entry.chatId),
    clearError(entry),
  ]);
}

export function retryEntry({ id, chatId, senderId }) {
  return updateOutbox(senderId, (entries) =>
    clearTransientErrors(entries, chatId).map((entry) => (entry.id === id ? clearError(entry) : entry)),
  );
}

export function removeEntry({ id, senderId }) {
  return updateOutbox(senderId, (entries) => entries.filter((entry) => entry.id !== id));
}

/** A connection failure also fails the chat's waiting entries, which keeps their order. */
export function failEntry({ id, chatId, senderId }, error) {
  const isRetryable = isTransientError(error);
  const isAffected = (entry) =>
    entry.id === id || (isRetryable && entry.chatId === chatId && !entry.errorCode);
  return updateOutbox(senderId, (entries) =>
    entries.map((entry) =>
      isAffected(entry) ? { ...entry, errorCode: error.code ?? 'internal_error', isRetryable } : entry,
    ),
  );
}

export function selectNextEntry(state, memberId) {
  const isCurrentMember = selectMembership(state)?.memberId === memberId;
  return isCurrentMember
    ? state.memberValues[memberId]?.[OUTBOX_KEY]?.find((entry) => !entry.errorCode)
    : undefined;
}
