import { emitWithAcknowledgement, sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** Failures that say nothing about the message itself. */
const SOCKET_FAILURE_CODES = ['offline', 'timeout', 'unauthorized', 'unavailable', 'internal_error'];

/**
 * @param {{after?: string, before?: string, cursor?: string, limit?: number}} params
 * @returns {Promise<Schemas['Page_MessageRead_']>}
 */
export function fetchMessagePage(chatId, params) {
  return sendRequest({ url: `/chats/${chatId}/messages`, params });
}

/** @returns {Promise<Schemas['Page_MessageRead_']>} */
export function fetchMessageContext(chatId, messageId) {
  return sendRequest({ url: `/chats/${chatId}/messages/${messageId}/context` });
}

/**
 * Sends over the socket, and over HTTP if that fails. The server stores `data.id` once either way.
 * @param {Schemas['MessageCreate']} data
 * @returns {Promise<Schemas['MessageRead']>}
 */
export async function sendMessage(socket, chatId, data) {
  try {
    return await emitWithAcknowledgement(socket, 'message:send', { chatId, ...data });
  } catch (error) {
    if (!SOCKET_FAILURE_CODES.includes(error.code)) {
      throw error;
    }
    return sendRequest({ method: 'POST', url: `/chats/${chatId}/messages`, data });
  }
}

/**
 * @param {Schemas['MessageUpdate'] & {chatId: string, id: string}} fields
 * @returns {Promise<Schemas['MessageRead']>}
 */
export function editMessage({ chatId, id, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/chats/${chatId}/messages/${id}`, data });
}

/** @returns {Promise<Schemas['MessageRead']>} */
export function deleteMessage({ chatId, id }) {
  return sendRequest({ method: 'DELETE', url: `/chats/${chatId}/messages/${id}` });
}

/** @returns {Promise<Schemas['UnreadState']>} */
export function markChatRead(chatId, messageId) {
  return sendRequest({ method: 'POST', url: `/chats/${chatId}/read`, data: { messageId } });
}
