import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const assistantKeys = { messages: ['assistant', 'messages'] };

/** @returns {Promise<Schemas['Page_AssistantMessageRead_']>} Newest first. */
export function fetchMessages(cursor) {
  return sendRequest({ url: '/assistant/messages', params: { cursor } });
}

/**
 * @param {Schemas['AssistantMessageCreate']} data
 * @returns {Promise<Schemas['AssistantMessageRead']>} The assistant's reply.
 */
export function sendMessage(data) {
  return sendRequest({ method: 'POST', url: '/assistant/messages', data });
}

/** @returns {Promise<void>} */
export function deleteMessages() {
  return sendRequest({ method: 'DELETE', url: '/assistant/messages' });
}

/** @returns {Promise<Schemas['ProposedActionRead']>} */
export function confirmAction(actionId) {
  return sendRequest({ method: 'POST', url: `/assistant/actions/${actionId}/confirm` });
}

/** @returns {Promise<Schemas['ProposedActionRead']>} */
export function dismissAction(actionId) {
  return sendRequest({ method: 'POST', url: `/assistant/actions/${actionId}/dismiss` });
}
