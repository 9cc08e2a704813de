import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const UNBILLED_REPORT_URL = '/reports/unbilled';
export const getInvoicePdfPath = (invoiceId, { kind, locale }) =>
  `/invoices/${invoiceId}/pdf?kind=${kind}&locale=${locale}`;

/** @returns {Promise<Schemas['Page_InvoiceSummary_']>} */
export const fetchInvoices = (params) => sendRequest({ url: '/invoices', params });

/** @returns {Promise<Schemas['InvoiceRead']>} */
export const fetchInvoice = (invoiceId) => sendRequest({ url: `/invoices/${invoiceId}` });

/** @type {(data: Schemas['InvoiceCreate']) => Promise<Schemas['InvoiceRead']>} */
export const createDraft = (data) => sendRequest({ method: 'POST', url: '/invoices', data });

/** @type {(invoice: Schemas['InvoiceRead'], period: Partial<Schemas['InvoiceUpdate']>) => Promise<Schemas['InvoiceRead']>} */
export const changeDraftPeriod = ({ id, updatedAt }, period) =>
  sendRequest({ method: 'PATCH', url: `/invoices/${id}`, data: { ...period, updatedAt } });

/** @type {(invoice: Schemas['InvoiceRead']) => Promise<Schemas['InvoiceRead']>} */
export const refreshDraft = ({ id }) => sendRequest({ method: 'POST', url: `/invoices/${id}/refresh` });

/** @type {(invoice: Schemas['InvoiceRead']) => Promise<void>} */
export const deleteDraft = ({ id }) => sendRequest({ method: 'DELETE', url: `/invoices/${id}` });

/** @type {(invoice: Schemas['InvoiceRead']) => Promise<Schemas['InvoiceRead']>} */
export const issueInvoice = ({ id, updatedAt }) =>
  sendRequest({ method: 'POST', url: `/invoices/${id}/issue`, data: { updatedAt } });

/** @type {(invoice: Schemas['InvoiceRead']) => Promise<Schemas['InvoiceRead']>} */
export const payInvoice = ({ id }) => sendRequest({ method: 'POST', url: `/invoices/${id}/pay` });

/** @type {(invoice: Schemas['InvoiceRead']) => Promise<Schemas['InvoiceRead']>} */
export const reopenInvoice = ({ id }) => sendRequest({ method: 'POST', url: `/invoices/${id}/reopen` });

/** @type {(invoice: Schemas['InvoiceRead']) => Promise<Schemas['InvoiceRead']>} */
export const voidInvoice = ({ id }) => sendRequest({ method: 'POST', url: `/invoices/${id}/void` });

/** @returns {Promise<Schemas['Page_InvoiceEntryRead_']>} */
export const fetchInvoiceEntries = (invoiceId, params) =>
  sendRequest({ url: `/invoices/${invoiceId}/entries`, params });

/** @type {(invoiceId: string, data: Schemas['InvoiceEntriesUpdate']) => Promise<Schemas['InvoiceRead']>} */
export const updateInvoiceEntries = (invoiceId, data) =>
  sendRequest({ method: 'PATCH', url: `/invoices/${invoiceId}/entries`, data });

/** @returns {Promise<Schemas['UnbilledReport']>} */
export const fetchUnbilledReport = (params) => sendRequest({ url: UNBILLED_REPORT_URL, params });

/** @returns {Promise<Schemas['BillingSettingsRead']>} */
export const fetchBillingSettings = () => sendRequest({ url: '/billing-settings' });

/** @type {(data: Schemas['BillingSettingsUpdate']) => Promise<Schemas['BillingSettingsRead']>} */
export const updateBillingSettings = (data) =>
  sendRequest({ method: 'PATCH', url: '/billing-settings', data });
