import { sendRequest, uploadFile } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const CLIENT_EXPORT_PATH = '/exports/clients';

/**
 * `source` is "clients" or "trello". `options` are those of `uploadFile`.
 * @returns {Promise<Schemas['ClientImportPreview'] | Schemas['TrelloImportPreview']>}
 */
export function previewImport(fileSystem, source, file, { params, ...options }) {
  const url = `/imports/${source}`;
  return uploadFile(fileSystem, file, { url, params: { ...params, dryRun: true }, ...options });
}

/** @returns {Promise<Schemas['ImportRead']>} */
export function startImport(fileSystem, source, file, options) {
  return uploadFile(fileSystem, file, { url: `/imports/${source}`, ...options });
}

/** @returns {Promise<Schemas['ImportRead']>} */
export function fetchImport(importId) {
  return sendRequest({ method: 'GET', url: `/imports/${importId}` });
}

/** @returns {Promise<Schemas['ExportRead'][]>} Newest first. */
export async function fetchExports() {
  return (await sendRequest({ method: 'GET', url: '/exports' })).items;
}

/** @returns {Promise<Schemas['ExportRead']>} */
export function startExport() {
  return sendRequest({ method: 'POST', url: '/exports' });
}

export function deleteExport(exportId) {
  return sendRequest({ method: 'DELETE', url: `/exports/${exportId}` });
}
