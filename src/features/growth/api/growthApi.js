import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DevelopmentPlanRead']>} */
export function fetchDevelopmentPlan(memberId) {
  return sendRequest({ url: `/members/${memberId}/development-plan` });
}

/** @param {{memberId: string} & Schemas['DevelopmentItemCreate']} item */
export function createDevelopmentItem({ memberId, ...data }) {
  return sendRequest({ method: 'POST', url: `/members/${memberId}/development-plan/items`, data });
}

/** @param {{id: string} & Schemas['DevelopmentItemUpdate']} item */
export function updateDevelopmentItem({ id, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/development-items/${id}`, data });
}

export function deleteDevelopmentItem(itemId) {
  return sendRequest({ method: 'DELETE', url: `/development-items/${itemId}` });
}

/** @returns {Promise<Schemas['AssessmentPage']>} */
export function fetchAssessments(memberId, cursor) {
  return sendRequest({ url: `/members/${memberId}/assessments`, params: { cursor, limit: 10 } });
}

/** @returns {Promise<Schemas['AssessmentRead']>} */
export function fetchAssessment(assessmentId) {
  return sendRequest({ url: `/assessments/${assessmentId}` });
}

/** @param {{memberId: string} & Schemas['AssessmentCreate']} assessment */
export function createAssessment({ memberId, ...data }) {
  return sendRequest({ method: 'POST', url: `/members/${memberId}/assessments`, data });
}

/** @param {{id: string} & Schemas['AssessmentUpdate']} assessment */
export function updateAssessment({ id, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/assessments/${id}`, data });
}

export function deleteAssessment(assessmentId) {
  return sendRequest({ method: 'DELETE', url: `/assessments/${assessmentId}` });
}
