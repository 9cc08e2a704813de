// A snapshot is what the server last said about one workspace. These functions change an Immer draft of it.
import { current, isDraft } from '@reduxjs/toolkit';

import { getDayBounds } from '../domain/dates';

export const EMPTY_SNAPSHOT = {
  /** @type {import('../api/schema').components['schemas']['DirectoryRead']} */
  directory: { members: [], departments: [], boards: [], clients: [], projects: [] },
  tasks: {},
  comments: {},
  /** `{doneSince, olderDoneCount}` by the id of each board whose tasks are all in `tasks`. */
  loadedBoards: {},
  /** The server's `{openCount, overdueCount}` by board id. */
  boardCounts: {},
  timeEntries: {},
  /** By `getPlanItemKey`, in the order in which they were planned. */
  planItems: {},
  /** The date of the last day plan that the server sent; null until the first one. */
  loadedPlanDate: null,
};

export const getPlanItemKey = (planDate, taskId) => `${planDate}|${taskId}`;

/** True for a done task that its board's response omits. `loadedBoard` may be undefined. */
export const isOlderDoneTask = (task, loadedBoard) =>
  Boolean(loadedBoard && task.doneAt) && Date.parse(task.doneAt) < Date.parse(loadedBoard.doneSince);

/** Returns the plain value of a draft. Reading through the draft would create a proxy for every record. */
export const readDraft = (value) => (isDraft(value) ? current(value) : value);

const isSameRecord = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Keeps an equal record's identity, so that a refetch re-renders and rewrites only what changed. */
export function storeRecord(recordsByKey, record, key = record.id) {
  if (!isSameRecord(readDraft(recordsByKey[key]), record)) {
    recordsByKey[key] = record;
  }
}

/** Makes `records` the only ones in `recordsById` that match `isInScope`. Equal ones keep their identity. */
export function replaceRecords(recordsById, records, isInScope) {
  const previousById = readDraft(recordsById);
  const receivedIds = new Set(records.map((record) => record.id));
  for (const record of Object.values(previousById)) {
    if (!receivedIds.has(record.id) && isInScope(record)) {
      delete recordsById[record.id];
    }
  }
  for (const record of records) {
    if (!isSameRecord(previousById[record.id], record)) {
      recordsById[record.id] = record;
    }
  }
}

/** Stores `directory`, and drops the cached tasks of the boards that it no longer lists. */
export function storeDirectory(snapshot, directory) {
  const boardIds = new Set(directory.boards.map(({ id }) => id));
  storeRecord(snapshot, directory, 'directory');
  replaceRecords(snapshot.tasks, [], (task) => !boardIds.has(task.boardId));
  for (const boardId of Object.keys(snapshot.loadedBoards).filter((id) => !boardIds.has(id))) {
    delete snapshot.loadedBoards[boardId];
  }
}

export function storePlanItem(snapshot, { taskId, planDate, plannedMin, carriedFrom }) {
  const item = { taskId, planDate, plannedMin, carriedFrom, isRemoved: false };
  storeRecord(snapshot.planItems, item, getPlanItemKey(planDate, taskId));
}

/**
 * Stores a carried-over day plan, which supersedes the items of earlier dates.
 * @param {import('../api/schema').components['schemas']['DayPlanRead']} dayPlan
 */
export function storeDayPlan(snapshot, dayPlan, memberId) {
  const { planDate, items, timeEntries } = dayPlan;
  const receivedKeys = new Set(items.map((item) => getPlanItemKey(planDate, item.taskId)));
  for (const [key, item] of Object.entries(snapshot.planItems)) {
    if (item.planDate <= planDate && !receivedKeys.has(key)) {
      delete snapshot.planItems[key];
    }
  }
  for (const item of items) {
    storePlanItem(snapshot, item);
    storeRecord(snapshot.tasks, item.task);
  }

  const [dayStart, dayEnd] = getDayBounds(planDate);
  // Own entries of earlier days are dropped once per day, which bounds what is stored as essential.
  const scopeStart = snapshot.loadedPlanDate === planDate ? dayStart : -Infinity;
  const isInScope = ({ memberId: ownerId, startedAt, stoppedAt }) =>
    ownerId === memberId &&
    (!stoppedAt || (Date.parse(stoppedAt) >= scopeStart && Date.parse(startedAt) < dayEnd));
  replaceRecords(snapshot.timeEntries, timeEntries, isInScope);
  snapshot.loadedPlanDate = planDate;
}
