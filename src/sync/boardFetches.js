// Thunks that bring boards into the snapshot.
import { fetchAllPages, sendRequest } from '../api/client';
import { selectMembership } from '../store/sessionSlice';
import { fetchDirectory, fetchIntoSnapshot } from './fetches';
import { selectSnapshot } from './selectors';
import { isOlderDoneTask, replaceRecords, storeRecord } from './snapshot';

export const getBoardFetchName = (boardId) => `board:${boardId}`;

/** @param {import('../api/schema').components['schemas']['BoardTasksRead']} boardTasks */
function storeBoardTasks(snapshot, boardId, { items, ...loadedBoard }) {
  replaceRecords(
    snapshot.tasks,
    items,
    (task) => task.boardId === boardId && !isOlderDoneTask(task, loadedBoard),
  );
  storeRecord(snapshot.loadedBoards, loadedBoard, boardId);
}

export const fetchBoardTasks = (boardId) =>
  fetchIntoSnapshot(
    getBoardFetchName(boardId),
    ({ id }) => sendRequest({ url: `/boards/${boardId}/tasks`, workspaceId: id }),
    (snapshot, boardTasks) => storeBoardTasks(snapshot, boardId, boardTasks),
  );

/** @param {import('../api/schema').components['schemas']['BoardSummary'][]} boards */
function storeBoardCounts(snapshot, boards) {
  const entries = boards.map(({ id, openCount, overdueCount }) => [id, { openCount, overdueCount }]);
  storeRecord(snapshot, Object.fromEntries(entries), 'boardCounts');
}

export const fetchBoardCounts = () =>
  fetchIntoSnapshot(
    'boardCounts',
    ({ id }) => fetchAllPages({ url: '/boards', workspaceId: id }),
    storeBoardCounts,
  );

/** The boards that stay current: the department's, the opened ones, and any with a cached task. */
function listCachedBoards(state) {
  const membership = selectMembership(state);
  const { directory, loadedBoards, tasks } = selectSnapshot(state, membership?.id);
  const boardIdsWithTasks = new Set(Object.values(tasks).map((task) => task.boardId));
  return directory.boards.filter(
    ({ id, departmentId, archivedAt }) =>
      !archivedAt &&
      (departmentId === membership.departmentId || loadedBoards[id] || boardIdsWithTasks.has(id)),
  );
}

/** The directory comes first, because it says which boards belong to the member's department. */
export const fetchDirectoryAndBoards = () => async (dispatch, getState) => {
  if (!(await dispatch(fetchDirectory()))) {
    return false;
  }
  const results = await Promise.all(
    listCachedBoards(getState()).map(({ id }) => dispatch(fetchBoardTasks(id))),
  );
  return results.every(Boolean);
};
