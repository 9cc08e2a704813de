import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { convertToCalendarDate, getDayBounds } from '../domain/dates';
import { serializeRuns } from '../lib/serializeRuns';
import { deviceChanged } from '../store/deviceSlice';
import { selectMembership } from '../store/sessionSlice';
import { carryOverToToday } from './actions';
import { fetchBoardCounts, fetchDirectoryAndBoards } from './boardFetches';
import { drainQueue } from './drainQueue';
import { fetchDayPlan } from './fetches';
import { fetchMemberships, reportDeviceSettings } from './membershipSync';
import { fetchOpenTasks } from './taskFetches';

/** What a catch-up refetches after the queue has drained. */
const CATCH_UP_FETCHES = [
  fetchDayPlan,
  fetchDirectoryAndBoards,
  fetchBoardCounts,
  fetchOpenTasks,
  fetchMemberships,
];
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

// Reachability comes from the app's own requests; NetInfo's default check would call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Decides when the queue is sent and the snapshot refetched. */
export function createSyncEngine({ store, persistence }) {
  const { dispatch, getState } = store;
  let isRunning = false;
  let failureCount = 0;
  let retryTimer = null;
  let midnightTimer = null;

  const canConnect = () => isRunning && getState().session.accountId && getState().device.isNetworkConnected;

  function scheduleRetry() {
    if (isRunning && retryTimer === null) {
      retryTimer = setTimeout(catchUp, Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
    }
  }

  const sendQueue = serializeRuns(async () => {
    const isDrained = canConnect() && (await drainQueue({ store, persistence, canConnect }));
    dispatch(deviceChanged({ isQueueStalled: !isDrained }));
    if (!isDrained && canConnect()) {
      scheduleRetry();
    }
    return isDrained;
  });

  const drainAndRefetch = serializeRuns(async () => {
    const isDrained = await sendQueue();
    if (!canConnect()) {
      return;
    }
    await dispatch(reportDeviceSettings());
    const results = await Promise.all(CATCH_UP_FETCHES.map((fetch) => dispatch(fetch())));
    if (isDrained && results.every(Boolean)) {
      failureCount = 0;
    } else {
      scheduleRetry();
    }
  });

  function updateToday() {
    const today = convertToCalendarDate(Date.now());
    dispatch(deviceChanged({ today }));
    if (selectMembership(getState())) {
      dispatch(carryOverToToday());
    }
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(catchUp, getDayBounds(today)[1] - Date.now());
  }

  /** Runs on start, reconnect, resume and midnight. It never rejects. */
  async function catchUp() {
    clearTimeout(retryTimer);
    retryTimer = null;
    if (isRunning) {
      updateToday();
      await drainAndRefetch();
    }
  }

  function subscribeToStore() {
    let previous = getState();
    return store.subscribe(() => {
      const { session, preferences, device, queue } = getState();
      const isContextChanged =
        session.workspaceId !== previous.session.workspaceId ||
        preferences.language !== previous.preferences.language ||
        device.isNetworkConnected !== previous.device.isNetworkConnected;
      const isQueueLonger = queue.mutations.length > previous.queue.mutations.length;
      const isServerLost = previous.device.isServerReachable && !device.isServerReachable;
      previous = getState();

      if (isContextChanged) {
        catchUp();
      } else if (isQueueLonger) {
        sendQueue();
      } else if (isServerLost) {
        scheduleRetry();
      }
    });
  }

  return {
    catchUp,

    /** Returns the function that stops the engine. */
    start() {
      isRunning = true;
      const unsubscribeFromStore = subscribeToStore();
      const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
        dispatch(deviceChanged({ isNetworkConnected: isConnected !== false })),
      );
      const appStateSubscription = AppState.addEventListener(
        'change',
        (status) => status === 'active' && catchUp(),
      );
      catchUp();

      return () => {
        isRunning = false;
        clearTimeout(retryTimer);
        clearTimeout(midnightTimer);
        unsubscribeFromStore();
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    },
  };
}
