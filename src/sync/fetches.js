// Thunks that bring the server's state into the snapshot.
import { createNextState } from '@reduxjs/toolkit';

import { fetchAllPages, sendRequest } from '../api/client';
import { selectToday } from '../store/deviceSlice';
import { selectMembership } from '../store/sessionSlice';
import { fetchSettled } from './queueSlice';
import { getFetchKey, selectIsPlannedToday, selectSnapshot } from './selectors';
import { replaceRecords, storeDayPlan, storeRecord } from './snapshot';
import { snapshotReplaced } from './snapshotsSlice';

export const updateSnapshot = (workspaceId, changeDraft) => (dispatch, getState) => {
  const snapshot = createNextState(selectSnapshot(getState(), workspaceId), (draft) => {
    changeDraft(draft);
  });
  dispatch(snapshotReplaced({ workspaceId, snapshot }));
};

const latestFetchesByKey = new Map();

/**
 * Runs `fetchData(membership)` and stores its result with `storeData(snapshot, data, membership)`.
 * Resolves to whether it succeeded; `selectFetchErrorCode(state, name)` has the cause of a failure.
 */
export const fetchIntoSnapshot = (name, fetchData, storeData) => async (dispatch, getState) => {
  const membership = selectMembership(getState());
  if (!membership) {
    return true;
  }
  const fetchKey = getFetchKey(membership.id, name);
  const thisFetch = Symbol(fetchKey);
  latestFetchesByKey.set(fetchKey, thisFetch);
  const isSuperseded = () =>
    latestFetchesByKey.get(fetchKey) !== thisFetch ||
    selectMembership(getState())?.memberId !== membership.memberId;

  let data;
  let settledCount;
  try {
    // A response may predate a change that was saved while it was in flight, and would then undo it.
    do {
      settledCount = getState().queue.settledCount;
      data = await fetchData(membership);
    } while (settledCount !== getState().queue.settledCount && !isSuperseded());
  } catch (error) {
    dispatch(fetchSettled({ fetchKey, errorCode: error.code ?? 'internal_error' }));
    return false;
  }
  if (!isSuperseded()) {
    dispatch(updateSnapshot(membership.id, (snapshot) => storeData(snapshot, data, membership)));
    dispatch(fetchSettled({ fetchKey, errorCode: undefined }));
  }
  return true;
};

/** Carry-over is idempotent and returns the whole day, so this is My Day's only request. */
export const fetchDayPlan = () => (dispatch, getState) => {
  const url = `/day-plan/${selectToday(getState())}/carry-over`;
  return dispatch(
    fetchIntoSnapshot(
      'dayPlan',
      ({ id }) => sendRequest({ method: 'POST', url, workspaceId: id, idempotencyKey: null }),
      (snapshot, dayPlan, { memberId }) => storeDayPlan(snapshot, dayPlan, memberId),
    ),
  );
};

export const fetchDirectory = () =>
  fetchIntoSnapshot(
    'directory',
    ({ id }) => sendRequest({ url: '/directory', workspaceId: id }),
    (snapshot, directory) => storeRecord(snapshot, directory, 'directory'),
  );

export const fetchAssignedTasks = () => (dispatch, getState) =>
  dispatch(
    fetchIntoSnapshot(
      'assignedTasks',
      ({ id, memberId }) =>
        fetchAllPages({ url: '/tasks', params: { performerId: memberId, isDone: false }, workspaceId: id }),
      (snapshot, tasks, { memberId }) =>
        // A planned task stays: the day plan's own fetch says whether it was finished or deleted.
        replaceRecords(
          snapshot.tasks,
          tasks,
          (task) =>
            task.performerId === memberId && !task.doneAt && !selectIsPlannedToday(getState(), task.id),
        ),
    ),
  );

/** What a catch-up refetches after the queue has drained. */
export const CATCH_UP_FETCHES = [fetchDayPlan, fetchDirectory, fetchAssignedTasks];
