import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_MemberRead_']>} */
export function fetchMembers(filter, cursor) {
  return sendRequest({ url: '/members', params: { ...filter, cursor } });
}

/** @returns {Promise<Schemas['MemberDetail']>} */
export function fetchMember(memberId) {
  return sendRequest({ url: `/members/${memberId}` });
}

/**
 * @param {Schemas['ProfileUpdate']} changes
 * @returns {Promise<Schemas['MemberRead']>}
 */
export function updateProfile(changes) {
  return sendRequest({ method: 'PATCH', url: '/me', data: changes });
}
