import { fetchAllPages, sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']['TaskAttachmentRead']} TaskAttachment */

export const getAttachmentsKey = (taskId) => ['taskAttachments', taskId];

/** @returns {Promise<TaskAttachment[]>} */
export function fetchAttachments(taskId) {
  return fetchAllPages({ url: `/tasks/${taskId}/attachments` });
}

/** @returns {Promise<TaskAttachment>} */
export function createAttachment(taskId, fileKey) {
  return sendRequest({ method: 'POST', url: `/tasks/${taskId}/attachments`, data: { fileKey } });
}

/** @returns {Promise<void>} */
export function deleteAttachment(attachmentId) {
  return sendRequest({ method: 'DELETE', url: `/task-attachments/${attachmentId}` });
}
