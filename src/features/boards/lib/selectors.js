import { createSelector } from '@reduxjs/toolkit';

import { selectToday } from '../../../store';
import { selectTasksById, selectWorkspaceData, STABLE_LIST } from '../../../sync';

const selectLoadedBoards = (state) => selectWorkspaceData(state).loadedBoards;

export const selectLoadedBoard = (state, boardId) => selectLoadedBoards(state)[boardId];

export const selectBoardTasks = createSelector(
  [selectTasksById, (_state, boardId) => boardId],
  (tasksById, boardId) => Object.values(tasksById).filter((task) => task.boardId === boardId),
  STABLE_LIST,
);

export const selectOpenTasks = createSelector(
  [selectTasksById],
  (tasksById) => Object.values(tasksById).filter((task) => !task.doneAt),
  STABLE_LIST,
);

/** `{openCount, overdueCount}` by board id. A loaded board is counted here, which includes queued changes. */
export const selectBoardCounts = createSelector(
  [(state) => selectWorkspaceData(state).boardCounts, selectLoadedBoards, selectOpenTasks, selectToday],
  (serverCounts, loadedBoards, openTasks, today) => {
    const countsByBoardId = { ...serverCounts };
    for (const boardId of Object.keys(loadedBoards).filter((id) => loadedBoards[id])) {
      const tasks = openTasks.filter((task) => task.boardId === boardId);
      const overdueCount = tasks.filter((task) => task.deadline && task.deadline < today).length;
      countsByBoardId[boardId] = { openCount: tasks.length, overdueCount };
    }
    return countsByBoardId;
  },
);
