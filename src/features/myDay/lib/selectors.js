import { createSelector } from '@reduxjs/toolkit';

import { selectTasksById, selectTodayItems, STABLE_LIST } from '../../../sync';

/** Open items first, each group in the order in which it was planned. */
export const selectSortedItems = createSelector(
  [selectTodayItems, selectTasksById],
  (items, tasks) => [
    ...items.filter((item) => !tasks[item.taskId].doneAt),
    ...items.filter((item) => tasks[item.taskId].doneAt),
  ],
  STABLE_LIST,
);

export const selectDoneCount = createSelector(
  [selectTodayItems, selectTasksById],
  (items, tasks) => items.filter((item) => tasks[item.taskId].doneAt).length,
);

export const selectPlannedMinutes = createSelector([selectTodayItems], (items) =>
  items.reduce((total, item) => total + item.plannedMin, 0),
);

export const selectNextTask = createSelector([selectTodayItems, selectTasksById], (items, tasks) =>
  items.map((item) => tasks[item.taskId]).find((task) => !task.doneAt),
);
