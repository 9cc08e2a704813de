import { fetchAllPages, sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ClientRead_']>} */
export const fetchClients = (params) => sendRequest({ url: '/clients', params });

/** @returns {Promise<Schemas['ClientRead']>} */
export const fetchClient = (clientId) => sendRequest({ url: `/clients/${clientId}` });

/** @type {(data: Schemas['ClientCreate']) => Promise<Schemas['ClientRead']>} */
export const createClient = (data) => sendRequest({ method: 'POST', url: '/clients', data });

/** @type {(client: {id: string} & Schemas['ClientUpdate']) => Promise<Schemas['ClientRead']>} */
export const updateClient = ({ id, ...data }) =>
  sendRequest({ method: 'PATCH', url: `/clients/${id}`, data });

/** @returns {Promise<void>} */
export const deleteClient = (clientId) => sendRequest({ method: 'DELETE', url: `/clients/${clientId}` });

/** @returns {Promise<Schemas['ContactRead'][]>} */
export const fetchContacts = (clientId) => fetchAllPages({ url: `/clients/${clientId}/contacts` });

/** @type {(contact: {clientId: string} & Schemas['ContactCreate']) => Promise<Schemas['ContactRead']>} */
export const createContact = ({ clientId, ...data }) =>
  sendRequest({ method: 'POST', url: `/clients/${clientId}/contacts`, data });

/** @type {(contact: Schemas['ContactRead']) => Promise<Schemas['ContactRead']>} */
export const updateContact = ({ clientId, id, ...data }) =>
  sendRequest({ method: 'PATCH', url: `/clients/${clientId}/contacts/${id}`, data });

/** @type {(contact: Schemas['ContactRead']) => Promise<void>} */
export const deleteContact = ({ clientId, id }) =>
  sendRequest({ method: 'DELETE', url: `/clients/${clientId}/contacts/${id}` });
