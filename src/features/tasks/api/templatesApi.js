import { fetchAllPages, sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TaskTemplateRead'][]>} */
export const listTemplates = () => fetchAllPages({ url: '/task-templates' });

/** @param {Schemas['TaskTemplateCreate']} data */
export const createTemplate = (data) => sendRequest({ method: 'POST', url: '/task-templates', data });

/** @param {Schemas['TaskTemplateUpdate'] & {id: string}} template */
export const updateTemplate = ({ id, ...data }) =>
  sendRequest({ method: 'PATCH', url: `/task-templates/${id}`, data });

export const deleteTemplate = (id) => sendRequest({ method: 'DELETE', url: `/task-templates/${id}` });
