import { createNextState, createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectToday } from '../store/deviceSlice';
import { selectMembership } from '../store/sessionSlice';
import { MUTATION_DEFINITIONS } from './mutations';
import { EMPTY_SNAPSHOT, getPlanItemKey } from './snapshot';

/** Options of a list selector that returns its previous array while the elements stay the same. */
export const STABLE_LIST = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } };

const selectWorkspaceId = (state) => state.session.workspaceId;
const selectMemberId = (state) => selectMembership(state)?.memberId;
const selectMutations = (state) => state.queue.mutations;

export const selectSnapshot = (state, workspaceId) => state.snapshots[workspaceId] ?? EMPTY_SNAPSHOT;

export const selectDataOfWorkspace = createSelector(
  [selectSnapshot, selectMutations, (_state, workspaceId) => workspaceId],
  (snapshot, mutations, workspaceId) =>
    createNextState(snapshot, (draft) => {
      for (const mutation of mutations.filter((queued) => queued.workspaceId === workspaceId)) {
        MUTATION_DEFINITIONS[mutation.type].apply(draft, mutation.payload, mutation);
      }
    }),
);

/** The current workspace as the member sees it: the server's snapshot with the queued changes applied. */
export const selectWorkspaceData = (state) => selectDataOfWorkspace(state, selectWorkspaceId(state));

export const selectDirectory = (state) => selectWorkspaceData(state).directory;
export const selectTasksById = (state) => selectWorkspaceData(state).tasks;
export const selectTask = (state, taskId) => selectTasksById(state)[taskId];

const indexById = createSelector(
  (records) => records,
  (records) => new Map(records.map((record) => [record.id, record])),
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

/** `listName` is "members", "departments", "boards", "clients" or "projects". */
export const selectDirectoryRecord = (state, listName, id) =>
  indexById(selectDirectory(state)[listName]).get(id);

export const selectOwnEntries = createSelector(
  [(state) => selectWorkspaceData(state).timeEntries, selectMemberId],
  (entriesById, memberId) => Object.values(entriesById).filter((entry) => entry.memberId === memberId),
  STABLE_LIST,
);

/** Two can run until a start that was queued offline is synced; the server then keeps the later one. */
export function findRunningEntry(entries) {
  return entries
    .filter((entry) => !entry.stoppedAt)
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt))[0];
}

export const selectRunningEntry = createSelector([selectOwnEntries], findRunningEntry);

/** An entry's `taskTitle` is as of its last fetch, and is all that is left of a deleted task. */
export const selectEntryTitle = (state, entry) => selectTask(state, entry.taskId)?.title ?? entry.taskTitle;

export const selectTodayItems = createSelector(
  [(state) => selectWorkspaceData(state).planItems, selectTasksById, selectToday],
  (planItems, tasks, today) =>
    Object.values(planItems).filter(
      (item) => item.planDate === today && !item.isRemoved && tasks[item.taskId],
    ),
  STABLE_LIST,
);

export function selectIsPlannedToday(state, taskId) {
  return (
    selectWorkspaceData(state).planItems[getPlanItemKey(selectToday(state), taskId)]?.isRemoved === false
  );
}

/** The member's own changes that wait to be sent, in all of the account's workspaces. */
export const selectPendingMutations = createSelector(
  [selectMutations, (state) => state.session.memberships],
  (mutations, memberships) =>
    mutations.filter(
      ({ type, workspaceId }) =>
        !MUTATION_DEFINITIONS[type].isAutomatic && memberships.some(({ id }) => id === workspaceId),
    ),
);

/** True while a change that concerns the task is queued and cannot be sent. */
export function selectIsTaskWaiting(state, taskId) {
  return (
    state.device.isQueueStalled && selectMutations(state).some(({ payload }) => payload.taskId === taskId)
  );
}

export const selectRejections = createSelector(
  [(state) => state.queue.rejections, selectWorkspaceId],
  (rejections, workspaceId) => rejections.filter((rejection) => rejection.workspaceId === workspaceId),
  STABLE_LIST,
);

/** False for an edit of a record that is deleted, until that record is restored. */
export function selectCanReapply(state, { type, payload, errorCode }) {
  const { findRecord } = MUTATION_DEFINITIONS[type];
  return errorCode !== 'not_found' || !findRecord || Boolean(findRecord(selectWorkspaceData(state), payload));
}

export const getFetchKey = (workspaceId, fetchName) => `${workspaceId}|${fetchName}`;

export function selectFetchErrorCode(state, fetchName) {
  return state.queue.fetchErrorCodes[getFetchKey(selectWorkspaceId(state), fetchName)];
}
