import { fetchAllPages, sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

const buildOwnerParams = (departmentId) => (departmentId ? { departmentId } : { scope: 'company' });

/** @returns {Promise<Schemas['ObjectiveRead'][]>} The company's if `departmentId` is null. */
export function fetchObjectives(departmentId, period) {
  return fetchAllPages({ url: '/objectives', params: { ...buildOwnerParams(departmentId), period } });
}

/** @returns {Promise<Schemas['ObjectivePeriodsRead']>} */
export function fetchObjectivePeriods() {
  return sendRequest({ url: '/objective-periods' });
}

/** @returns {Promise<Schemas['ObjectiveRead']>} */
export function fetchObjective(objectiveId) {
  return sendRequest({ url: `/objectives/${objectiveId}` });
}

/** @param {Schemas['ObjectiveCreate']} data */
export function createObjective(data) {
  return sendRequest({ method: 'POST', url: '/objectives', data });
}

/** @param {{id: string} & Schemas['ObjectiveUpdate']} objective */
export function updateObjective({ id, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/objectives/${id}`, data });
}

export function deleteObjective(objectiveId) {
  return sendRequest({ method: 'DELETE', url: `/objectives/${objectiveId}` });
}

/** @returns {Promise<Schemas['CheckInRead'][]>} Latest first. */
export function fetchCheckIns(keyResultId) {
  return fetchAllPages({ url: `/key-results/${keyResultId}/check-ins` });
}

/** @param {{keyResultId: string} & Schemas['CheckInCreate']} checkIn */
export function createCheckIn({ keyResultId, ...data }) {
  return sendRequest({ method: 'POST', url: `/key-results/${keyResultId}/check-ins`, data });
}

/** @param {{id: string} & Schemas['CheckInUpdate']} checkIn */
export function updateCheckIn({ id, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/check-ins/${id}`, data });
}

export function deleteCheckIn(checkInId) {
  return sendRequest({ method: 'DELETE', url: `/check-ins/${checkInId}` });
}

/** @returns {Promise<Schemas['KpiRead'][]>} The company's if `departmentId` is null. */
export function fetchKpis(departmentId) {
  return fetchAllPages({ url: '/kpis', params: buildOwnerParams(departmentId) });
}

/** @returns {Promise<Schemas['KpiRead']>} */
export function fetchKpi(kpiId) {
  return sendRequest({ url: `/kpis/${kpiId}` });
}

/** @param {Schemas['KpiCreate']} data */
export function createKpi(data) {
  return sendRequest({ method: 'POST', url: '/kpis', data });
}

/** @param {{id: string} & Schemas['KpiUpdate']} kpi */
export function updateKpi({ id, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/kpis/${id}`, data });
}

export function deleteKpi(kpiId) {
  return sendRequest({ method: 'DELETE', url: `/kpis/${kpiId}` });
}

/** @param {{kpiId: string, date: string} & Schemas['KpiValueInput']} point */
export function setKpiValue({ kpiId, date, ...data }) {
  return sendRequest({ method: 'PUT', url: `/kpis/${kpiId}/values/${date}`, data });
}

export function deleteKpiValue({ kpiId, date }) {
  return sendRequest({ method: 'DELETE', url: `/kpis/${kpiId}/values/${date}` });
}
