// The mapping between the Redux state and the stored values, in both directions.
import { weakMapMemoize } from '@reduxjs/toolkit';

import { EMPTY_SNAPSHOT, isOlderDoneTask } from '../sync/snapshot';
import { listKeys, readValue } from './storage';
import {
  BOARD_CACHE_NAME,
  getCacheKey,
  getDayKey,
  getMemberValuesKey,
  getQueueKey,
  PREFERENCES_KEY,
  SESSION_KEY,
} from './storageKeys';

const SNAPSHOT_CACHE_NAME = 'snapshot|';

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** What My Day needs is essential. The other tasks are cached per board, and each other field alone. */
function splitSnapshot(snapshot, serverUrl, memberId) {
  const { tasks, loadedBoards, planItems, timeEntries, loadedPlanDate, ...otherFields } = snapshot;
  const getKey = (name) => getCacheKey(serverUrl, memberId, SNAPSHOT_CACHE_NAME + name);

  const tasksByBoardId = Object.fromEntries(Object.keys(loadedBoards).map((boardId) => [boardId, []]));
  for (const task of Object.values(tasks)) {
    if (!isOlderDoneTask(task, loadedBoards[task.boardId])) {
      (tasksByBoardId[task.boardId] ??= []).push(task);
    }
  }
  const isOwnEntry = (entry) => entry.memberId === memberId;
  const plannedTasks = Object.values(planItems).flatMap((item) => tasks[item.taskId] ?? []);
  const entries = Object.values(timeEntries);

  return [
    ...Object.entries(otherFields).map(([name, value]) => ({ key: getKey(name), value: { [name]: value } })),
    ...Object.entries(tasksByBoardId).map(([boardId, boardTasks]) => ({
      key: getKey(BOARD_CACHE_NAME + boardId),
      // In one value, so that an evicted board reads as not loaded instead of empty.
      value: { tasks: boardTasks, loadedBoards: { [boardId]: loadedBoards[boardId] } },
    })),
    { key: getKey('timeEntries'), value: { timeEntries: entries.filter((entry) => !isOwnEntry(entry)) } },
    {
      key: getDayKey(serverUrl, memberId),
      value: { tasks: plannedTasks, timeEntries: entries.filter(isOwnEntry), planItems, loadedPlanDate },
      isEssential: true,
    },
  ];
}

// Splitting reads every task, and most store changes leave the snapshot as it was.
const getSnapshotValues = weakMapMemoize(splitSnapshot);

/**
 * Returns the values to store, in writing order. The queue follows the snapshots: if the app is killed
 * in between, a confirmed change is replayed instead of missing from both.
 */
export function listStoredValues({ session, preferences, queue, snapshots, memberValues }) {
  const { serverUrl, accountId, memberships } = session;
  const memberEntries = memberships.flatMap(({ id, memberId }) => [
    ...(snapshots[id] ? getSnapshotValues(snapshots[id], serverUrl, memberId) : []),
    ...(memberValues[memberId]
      ? [{ key: getMemberValuesKey(serverUrl, memberId), value: memberValues[memberId], isEssential: true }]
      : []),
  ]);
  const queueValue = { mutations: queue.mutations, rejections: queue.rejections };
  return [
    ...memberEntries,
    ...(accountId ? [{ key: getQueueKey(serverUrl, accountId), value: queueValue, isEssential: true }] : []),
    { key: SESSION_KEY, value: session, isEssential: true },
    { key: PREFERENCES_KEY, value: preferences, isEssential: true },
  ];
}

async function readSnapshot(serverUrl, memberId) {
  const cacheKeys = await listKeys(getCacheKey(serverUrl, memberId, SNAPSHOT_CACHE_NAME));
  const parts = await Promise.all([...cacheKeys, getDayKey(serverUrl, memberId)].map(readValue));
  return {
    ...Object.assign({}, EMPTY_SNAPSHOT, ...parts),
    loadedBoards: Object.assign({}, ...parts.map((part) => part?.loadedBoards)),
    tasks: indexById(parts.flatMap((part) => part?.tasks ?? [])),
    timeEntries: indexById(parts.flatMap((part) => part?.timeEntries ?? [])),
  };
}

export async function readAccountState({ serverUrl, accountId, memberships }) {
  const accountState = {
    queue: await readValue(getQueueKey(serverUrl, accountId)),
    snapshots: {},
    memberValues: {},
  };
  for (const { id, memberId } of memberships) {
    accountState.snapshots[id] = await readSnapshot(serverUrl, memberId);
    accountState.memberValues[memberId] = (await readValue(getMemberValuesKey(serverUrl, memberId))) ?? {};
  }
  return accountState;
}
