import { fetchAllPages, sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['InvitationRead'][]>} */
export function fetchInvitations() {
  return fetchAllPages({ url: '/invitations' });
}

/** @param {Schemas['InvitationCreate']} invitation */
export function createInvitation(invitation) {
  return sendRequest({ method: 'POST', url: '/invitations', data: invitation });
}

/** @param {Schemas['InvitationUpdate'] & {id: string}} invitation */
export function updateInvitation({ id, ...changes }) {
  return sendRequest({ method: 'PATCH', url: `/invitations/${id}`, data: changes });
}

/** @returns {Promise<Schemas['InvitationRead']>} */
export function resendInvitation(invitationId) {
  return sendRequest({ method: 'POST', url: `/invitations/${invitationId}/resend` });
}

export function revokeInvitation(invitationId) {
  return sendRequest({ method: 'DELETE', url: `/invitations/${invitationId}` });
}

/**
 * @param {Schemas['MemberUpdate']} changes
 * @returns {Promise<Schemas['MemberDetail']>}
 */
export function updateMember(memberId, changes) {
  return sendRequest({ method: 'PATCH', url: `/members/${memberId}`, data: changes });
}

/** @param {Schemas['TaskReassignment']} body */
export function reassignOpenTasks(memberId, body) {
  return sendRequest({ method: 'POST', url: `/members/${memberId}/reassign-tasks`, data: body });
}

/** @returns {Promise<Schemas['DepartmentRead'][]>} */
export function fetchDepartments() {
  return fetchAllPages({ url: '/departments' });
}

/** @param {Schemas['DepartmentCreate']} department */
export function createDepartment(department) {
  return sendRequest({ method: 'POST', url: '/departments', data: department });
}

/** @param {Schemas['DepartmentUpdate'] & {id: string}} department */
export function updateDepartment({ id, ...changes }) {
  return sendRequest({ method: 'PATCH', url: `/departments/${id}`, data: changes });
}

export function deleteDepartment(departmentId) {
  return sendRequest({ method: 'DELETE', url: `/departments/${departmentId}` });
}

/** @returns {Promise<Schemas['WorkspaceRead']>} */
export function fetchWorkspace() {
  return sendRequest({ url: '/workspace' });
}

/** @param {Schemas['WorkspaceUpdate']} changes */
export function updateWorkspace(changes) {
  return sendRequest({ method: 'PATCH', url: '/workspace', data: changes });
}

/** @param {Schemas['WorkspaceDeletion']} body */
export function deleteWorkspace(body) {
  return sendRequest({ method: 'POST', url: '/workspace/delete', data: body });
}

/** @returns {Promise<Schemas['TimeZoneList']>} */
export function fetchTimeZones() {
  return sendRequest({ url: '/time-zones' });
}
