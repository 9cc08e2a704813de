export const CHAT_ID = 'chat-1';
const COLLEAGUE_ID = 'colleague';

/** Returns the message with `sequence`, which is also its text and its initial revision. */
export function buildMessage(sequence, fields) {
  return {
    id: `message-${sequence}`,
    chatId: CHAT_ID,
    sequence,
    revision: sequence,
    kind: 'text',
    senderId: COLLEAGUE_ID,
    text: `Message ${sequence}`,
    mentionIds: [],
    file: null,
    replyTo: null,
    details: null,
    editedAt: null,
    deletedAt: null,
    createdAt: '2027-01-11T09:00:00Z',
    updatedAt: '2027-01-11T09:00:00Z',
    canEdit: false,
    canDelete: false,
    ...fields,
  };
}

export function buildMessages(firstSequence, lastSequence) {
  return Array.from({ length: lastSequence - firstSequence + 1 }, (_, index) =>
    buildMessage(firstSequence + index),
  );
}

export function buildChat(fields) {
  return {
    id: CHAT_ID,
    kind: 'personal',
    title: 'Piotr Nowak',
    clientId: null,
    memberIds: [COLLEAGUE_ID],
    revision: 0,
    lastMessage: null,
    lastActivityAt: '2027-01-11T09:00:00Z',
    readSequence: 0,
    othersReadSequence: 0,
    unreadCount: 0,
    isMuted: false,
    hiddenSequence: null,
    canEdit: false,
    canDelete: false,
    ...fields,
  };
}
