// Thunks that bring the server's state into the snapshot.
import { createNextState } from '@reduxjs/toolkit';

import { sendRequest } from '../api/client';
import { selectToday } from '../store/deviceSlice';
import { selectMembership } from '../store/sessionSlice';
import { fetchSettled } from './queueSlice';
import { getFetchKey, selectSnapshot } from './selectors';
import { storeDayPlan, storeDirectory } from './snapshot';
import { snapshotReplaced } from './snapshotsSlice';

export const updateSnapshot = (workspaceId, changeDraft) => (dispatch, getState) => {
  const snapshot = createNextState(selectSnapshot(getState(), workspaceId), (draft) => {
    changeDraft(draft);
  });
  dispatch(snapshotReplaced({ workspaceId, snapshot }));
};

const latestFetchesByKey = new Map();

export const isFetchInFlight = (state, name) =>
  latestFetchesByKey.has(getFetchKey(state.session.workspaceId, name));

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
    if (!isSuperseded()) {
      latestFetchesByKey.delete(fetchKey);
      dispatch(fetchSettled({ fetchKey, errorCode: error.code ?? 'internal_error' }));
    }
    return false;
  }
  if (!isSuperseded()) {
    latestFetchesByKey.delete(fetchKey);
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
    storeDirectory,
  );
