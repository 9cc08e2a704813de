import { sendRequest } from '../../../api';

/** @param {import('../../../api/schema').components['schemas']['ProfilePhotoUpdate']} body */
export function setProfilePhoto(body) {
  return sendRequest({ method: 'PUT', url: '/me/photo', data: body });
}

/** @returns {Promise<void>} */
export function deleteProfilePhoto() {
  return sendRequest({ method: 'DELETE', url: '/me/photo' });
}
