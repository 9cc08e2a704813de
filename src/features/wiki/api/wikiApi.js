import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WikiTree']>} */
export function fetchTree() {
  return sendRequest({ url: '/wiki-pages/tree' });
}

/** @returns {Promise<Schemas['Page_WikiPageSummary_']>} */
export function searchPages(query, cursor) {
  return sendRequest({ url: '/wiki-pages', params: { query, cursor } });
}

/** @returns {Promise<Schemas['WikiPageRead']>} */
export function fetchWikiPage(pageId) {
  return sendRequest({ url: `/wiki-pages/${pageId}` });
}

/**
 * @param {Schemas['WikiPageCreate']} data
 * @returns {Promise<Schemas['WikiPageRead']>}
 */
export function createPage(data) {
  return sendRequest({ method: 'POST', url: '/wiki-pages', data });
}

/**
 * @param {{pageId: string} & Schemas['WikiPageUpdate']} update
 * @returns {Promise<Schemas['WikiPageRead']>}
 */
export function updatePage({ pageId, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/wiki-pages/${pageId}`, data });
}

export function deletePage(pageId) {
  return sendRequest({ method: 'DELETE', url: `/wiki-pages/${pageId}` });
}

/** @returns {Promise<Schemas['Page_TrashEntry_']>} */
export function fetchTrash(cursor) {
  return sendRequest({ url: '/wiki-pages/trash', params: { cursor } });
}

export function emptyTrash() {
  return sendRequest({ method: 'DELETE', url: '/wiki-pages/trash' });
}

/** @returns {Promise<Schemas['WikiPageRead']>} */
export function restorePage(pageId) {
  return sendRequest({ method: 'POST', url: `/wiki-pages/${pageId}/restore` });
}

/** @returns {Promise<Schemas['Page_WikiVersionSummary_']>} */
export function fetchVersions(pageId, cursor) {
  return sendRequest({ url: `/wiki-pages/${pageId}/versions`, params: { cursor } });
}

/** @returns {Promise<Schemas['WikiVersionRead']>} */
export function fetchVersion(pageId, number) {
  return sendRequest({ url: `/wiki-pages/${pageId}/versions/${number}` });
}

/**
 * @param {{pageId: string, number: number} & Schemas['WikiVersionRestore']} request
 * @returns {Promise<Schemas['WikiPageRead']>}
 */
export function restoreVersion({ pageId, number, ...data }) {
  return sendRequest({ method: 'POST', url: `/wiki-pages/${pageId}/versions/${number}/restore`, data });
}
