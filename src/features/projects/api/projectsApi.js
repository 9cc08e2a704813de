import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ProjectRead_']>} */
export const fetchProjects = (params) => sendRequest({ url: '/projects', params });

/** @returns {Promise<Schemas['ProjectRead']>} */
export const fetchProject = (projectId) => sendRequest({ url: `/projects/${projectId}` });

/** @type {(data: Schemas['ProjectCreate']) => Promise<Schemas['ProjectRead']>} */
export const createProject = (data) => sendRequest({ method: 'POST', url: '/projects', data });

/** @type {(project: {id: string} & Schemas['ProjectUpdate']) => Promise<Schemas['ProjectRead']>} */
export const updateProject = ({ id, ...data }) =>
  sendRequest({ method: 'PATCH', url: `/projects/${id}`, data });

/** @returns {Promise<void>} */
export const deleteProject = (projectId) => sendRequest({ method: 'DELETE', url: `/projects/${projectId}` });

/** @returns {Promise<Schemas['Page_CurrencyRead_']>} */
export const fetchCurrencies = () => sendRequest({ url: '/currencies' });

/** @returns {Promise<Schemas['Page_TaskRead_']>} */
export const fetchLinkedTasks = (params) => sendRequest({ url: '/tasks', params });
