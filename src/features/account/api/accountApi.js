import { sendPublicRequest, sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @param {Schemas['PasswordResetRequest']} body */
export function requestPasswordReset(body) {
  return sendPublicRequest({ method: 'POST', url: '/account/password-reset', data: body });
}

/** @param {Schemas['PasswordChange']} body */
export function changePassword(body) {
  return sendRequest({ method: 'POST', url: '/account/password', data: body });
}

/** @param {Schemas['AccountDeletion']} body */
export function deleteAccount(body) {
  return sendRequest({ method: 'POST', url: '/account/delete', data: body });
}
