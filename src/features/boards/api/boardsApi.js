import { sendRequest } from '../../../api';

/** @returns {Promise<import('../../../api/schema').components['schemas']['Page_TaskRead_']>} */
export const listOlderDoneTasks = (boardId, cursor) =>
  sendRequest({ url: `/boards/${boardId}/older-done-tasks`, params: { cursor } });

export const deleteBoard = (boardId) =>
  sendRequest({ method: 'DELETE', url: `/boards/${boardId}/permanent` });
