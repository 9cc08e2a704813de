import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

const PAGE_SIZE = 100;

/** @returns {Promise<Schemas['Page_DriveRead_']>} */
export function fetchDrives() {
  return sendRequest({ url: '/drives' });
}

/**
 * @param {{driveId: string} & Schemas['DriveUpdate']} update
 * @returns {Promise<Schemas['DriveRead']>}
 */
export function updateDrive({ driveId, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/drives/${driveId}`, data });
}

/** @returns {Promise<Schemas['Page_DriveTrashEntry_']>} */
export function fetchTrash(driveId, cursor) {
  return sendRequest({ url: `/drives/${driveId}/trash`, params: { cursor } });
}

export function emptyTrash(driveId) {
  return sendRequest({ method: 'DELETE', url: `/drives/${driveId}/trash` });
}

/** @returns {Promise<Schemas['Page_DriveItemRead_']>} */
export function fetchItems(filter, cursor) {
  return sendRequest({ url: '/drive-items', params: { ...filter, cursor, limit: PAGE_SIZE } });
}

/** @returns {Promise<Schemas['DriveItemDetail']>} */
export function fetchItem(itemId) {
  return sendRequest({ url: `/drive-items/${itemId}` });
}

/**
 * @param {Schemas['DriveItemCreate']} data
 * @returns {Promise<Schemas['DriveItemDetail']>}
 */
export function createItem(data) {
  return sendRequest({ method: 'POST', url: '/drive-items', data });
}

/**
 * @param {{itemId: string} & Schemas['DriveItemUpdate']} update
 * @returns {Promise<Schemas['DriveItemDetail']>}
 */
export function updateItem({ itemId, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/drive-items/${itemId}`, data });
}

export function deleteItem(itemId) {
  return sendRequest({ method: 'DELETE', url: `/drive-items/${itemId}` });
}

/** @returns {Promise<Schemas['DriveItemDetail']>} */
export function restoreItem(itemId) {
  return sendRequest({ method: 'POST', url: `/drive-items/${itemId}/restore` });
}
