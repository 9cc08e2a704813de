import { useDispatch, useStore } from 'react-redux';
import { useThrottledCallback } from 'use-debounce';

import { useSocketEvent } from '../../../runtime';
import {
  fetchBoardTasks,
  fetchOpenTasks,
  fetchTask,
  getBoardFetchName,
  isFetchInFlight,
  selectWorkspaceData,
} from '../../../sync';

const ASSIGNMENT_CHECK_INTERVAL_MS = 3000;

/** Keeps the cached tasks current, and with them every open board, detail and My Day. */
export function TaskLiveUpdates() {
  const dispatch = useDispatch();
  const store = useStore();
  const checkAssignments = useThrottledCallback(
    () => dispatch(fetchOpenTasks()),
    ASSIGNMENT_CHECK_INTERVAL_MS,
  );

  useSocketEvent('task:changed', ({ taskId, boardId }) => {
    const { tasks, loadedBoards } = selectWorkspaceData(store.getState());
    if (isFetchInFlight(store.getState(), getBoardFetchName(boardId))) {
      // The response in flight may predate this change, and would then undo it.
      dispatch(fetchBoardTasks(boardId));
    }
    if (tasks[taskId] || loadedBoards[boardId]) {
      dispatch(fetchTask(taskId));
    } else {
      checkAssignments();
    }
  });

  useSocketEvent('board:changed', ({ boardId }) => {
    if (selectWorkspaceData(store.getState()).loadedBoards[boardId]) {
      dispatch(fetchBoardTasks(boardId));
    } else {
      checkAssignments();
    }
  });

  return null;
}
