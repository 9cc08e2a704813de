import { createSelector } from '@reduxjs/toolkit';

import { selectWorkspaceData, STABLE_LIST } from '../../../sync';

function createNewestFirstSelector(recordsName, timeField) {
  return createSelector(
    [(state) => selectWorkspaceData(state)[recordsName], (_state, taskId) => taskId],
    (recordsById, taskId) =>
      Object.values(recordsById)
        .filter((record) => record.taskId === taskId)
        .sort((first, second) => Date.parse(second[timeField]) - Date.parse(first[timeField])),
    STABLE_LIST,
  );
}

export const selectTaskComments = createNewestFirstSelector('comments', 'createdAt');
export const selectTaskEntries = createNewestFirstSelector('timeEntries', 'startedAt');
