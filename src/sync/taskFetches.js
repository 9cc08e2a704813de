// Thunks that bring tasks, with their comments and time entries, into the snapshot.
import { fetchAllPages, sendRequest } from '../api/client';
import { selectMembership } from '../store/sessionSlice';
import { fetchIntoSnapshot } from './fetches';
import { selectIsPlannedToday } from './selectors';
import { replaceRecords, storeRecord } from './snapshot';

export const getTaskFetchName = (taskId) => `task:${taskId}`;
export const getCommentsFetchName = (taskId) => `comments:${taskId}`;
export const getEntriesFetchName = (taskId) => `entries:${taskId}`;
const getOpenTasksFetchName = (performerId) => `openTasks:${performerId}`;

/** @returns {Promise<import('../api/schema').components['schemas']['TaskRead'] | null>} null if deleted. */
async function findTask(taskId, workspaceId) {
  try {
    return await sendRequest({ url: `/tasks/${taskId}`, workspaceId });
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
}

export const fetchTask = (taskId) =>
  fetchIntoSnapshot(
    getTaskFetchName(taskId),
    ({ id }) => findTask(taskId, id),
    (snapshot, task) => (task ? storeRecord(snapshot.tasks, task) : delete snapshot.tasks[taskId]),
  );

export const fetchTaskComments = (taskId) =>
  fetchIntoSnapshot(
    getCommentsFetchName(taskId),
    ({ id }) => fetchAllPages({ url: `/tasks/${taskId}/comments`, workspaceId: id }),
    (snapshot, comments) =>
      replaceRecords(snapshot.comments, comments, (comment) => comment.taskId === taskId),
  );

export const fetchTaskEntries = (taskId) =>
  fetchIntoSnapshot(
    getEntriesFetchName(taskId),
    ({ id }) => fetchAllPages({ url: '/time-entries', params: { taskId }, workspaceId: id }),
    (snapshot, entries) => replaceRecords(snapshot.timeEntries, entries, (entry) => entry.taskId === taskId),
  );

/** Fetches the open tasks of one performer on all boards; by default, the member's own. */
export const fetchOpenTasks = (memberId) => (dispatch, getState) => {
  const performerId = memberId ?? selectMembership(getState())?.memberId;
  // A missing task may only be finished or reassigned. Its day plan's or board's own fetch says which.
  const isInScope = (snapshot, task) =>
    task.performerId === performerId &&
    !task.doneAt &&
    !snapshot.loadedBoards[task.boardId] &&
    !selectIsPlannedToday(getState(), task.id);

  return dispatch(
    fetchIntoSnapshot(
      getOpenTasksFetchName(performerId),
      ({ id }) => fetchAllPages({ url: '/tasks', params: { performerId, isDone: false }, workspaceId: id }),
      (snapshot, tasks) => replaceRecords(snapshot.tasks, tasks, (task) => isInScope(snapshot, task)),
    ),
  );
};
