import { createSelector } from '@reduxjs/toolkit';

import { getDayBounds } from '../../../domain/dates';
import { selectToday } from '../../../store';
import { selectOwnEntries, selectTasksById, selectTodayItems, STABLE_LIST } from '../../../sync';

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

export const selectNextItem = createSelector([selectTodayItems, selectTasksById], (items, tasks) =>
  items.find((item) => !tasks[item.taskId].doneAt),
);

/** The member's entries that overlap today, the latest start first. */
export const selectTodayEntries = createSelector([selectOwnEntries, selectToday], (entries, today) => {
  const [dayStart, dayEnd] = getDayBounds(today);
  return entries
    .filter(({ startedAt }) => Date.parse(startedAt) < dayEnd)
    .filter(({ stoppedAt }) => !stoppedAt || Date.parse(stoppedAt) > dayStart)
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
});
