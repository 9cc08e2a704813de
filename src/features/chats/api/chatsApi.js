import { fetchAllPages, sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ChatRead'][]>} */
export function fetchChats() {
  return fetchAllPages({ url: '/chats' });
}

/**
 * @param {Schemas['ChatCreate']} data
 * @returns {Promise<Schemas['ChatRead']>}
 */
export function createChat(data) {
  return sendRequest({ method: 'POST', url: '/chats', data });
}

/**
 * @param {Schemas['ChatUpdate'] & {chatId: string}} fields
 * @returns {Promise<Schemas['ChatRead']>}
 */
export function renameChat({ chatId, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/chats/${chatId}`, data });
}

/**
 * @param {Schemas['ChatMuteUpdate'] & {chatId: string}} fields
 * @returns {Promise<Schemas['ChatRead']>}
 */
export function setChatMuted({ chatId, ...data }) {
  return sendRequest({ method: 'PUT', url: `/chats/${chatId}/mute`, data });
}

/**
 * @param {Schemas['ChatHiddenUpdate'] & {chatId: string}} fields
 * @returns {Promise<Schemas['ChatRead']>}
 */
export function setChatHidden({ chatId, ...data }) {
  return sendRequest({ method: 'PUT', url: `/chats/${chatId}/hidden`, data });
}

/** @returns {Promise<void>} */
export function deleteChat({ chatId }) {
  return sendRequest({ method: 'DELETE', url: `/chats/${chatId}` });
}

/**
 * @param {Schemas['ChatMembers'] & {chatId: string}} fields
 * @returns {Promise<Schemas['ChatRead']>}
 */
export function addChatMembers({ chatId, ...data }) {
  return sendRequest({ method: 'POST', url: `/chats/${chatId}/members`, data });
}

/** @returns {Promise<void>} */
export function removeChatMember({ chatId, memberId }) {
  return sendRequest({ method: 'DELETE', url: `/chats/${chatId}/members/${memberId}` });
}
