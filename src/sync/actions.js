// Thunks that change offline data. Each appends to the queue, online or not.
import { randomUUID } from 'expo-crypto';

import { calculateDefaultPlannedMinutes } from '../domain/dayPlan';
import { selectToday } from '../store/deviceSlice';
import { selectMembership } from '../store/sessionSlice';
import { MUTATION_DEFINITIONS } from './mutations';
import { listItemsToCarry } from './mutations/dayPlanMutations';
import { mutationQueued, rejectionRemoved, rejectionRestored } from './queueSlice';
import { selectRunningEntry, selectWorkspaceData } from './selectors';

export const enqueueMutation = (type, payload) => (dispatch, getState) => {
  const { id: workspaceId, memberId } = selectMembership(getState());
  const recordKey = MUTATION_DEFINITIONS[type].getRecordKey(payload);
  const createdAt = new Date().toISOString();
  dispatch(mutationQueued({ id: randomUUID(), type, payload, recordKey, workspaceId, memberId, createdAt }));
};

const describeTask = (task) => ({ taskId: task.id, taskTitle: task.title });

/** Returns the new task's id. */
export const createTask = (fields) => (dispatch) => {
  const taskId = randomUUID();
  dispatch(
    enqueueMutation('createTask', { taskId, taskTitle: fields.title, boardId: fields.boardId, fields }),
  );
  return taskId;
};

/** `task` is the version that the member saw: a form passes the one it was opened with. */
export const updateTask = (task, fields) =>
  enqueueMutation('updateTask', {
    ...describeTask(task),
    boardId: fields.boardId ?? task.boardId,
    fields,
    updatedAt: task.updatedAt,
  });

export const planTask = (task, plannedMin) => (dispatch, getState) =>
  dispatch(
    enqueueMutation('planTask', {
      ...describeTask(task),
      planDate: selectToday(getState()),
      plannedMin: plannedMin ?? calculateDefaultPlannedMinutes(task.estimateMin, task.loggedMinutes),
    }),
  );

export const unplanTask = (task) => (dispatch, getState) =>
  dispatch(enqueueMutation('unplanTask', { ...describeTask(task), planDate: selectToday(getState()) }));

export const carryOverToToday = () => (dispatch, getState) => {
  const planDate = selectToday(getState());
  if (listItemsToCarry(selectWorkspaceData(getState()), planDate).length > 0) {
    dispatch(enqueueMutation('carryOver', { planDate }));
  }
};

/** `stopTime` is in milliseconds. It is raised to the start, in case the phone's clock was set back. */
export const stopTimer =
  (stopTime = Date.now()) =>
  (dispatch, getState) => {
    const entry = selectRunningEntry(getState());
    if (entry) {
      const { id: entryId, taskId, taskTitle, startedAt, updatedAt } = entry;
      const stoppedAt = stopTime > Date.parse(startedAt) ? new Date(stopTime).toISOString() : startedAt;
      dispatch(enqueueMutation('stopEntry', { entryId, taskId, taskTitle, stoppedAt, updatedAt }));
    }
  };

export const startTimer = (task) => (dispatch) => {
  const now = Date.now();
  // An explicit stop, so that the entry ends now even if another device stops it later.
  dispatch(stopTimer(now));
  const startedAt = new Date(now).toISOString();
  dispatch(enqueueMutation('createEntry', { ...describeTask(task), entryId: randomUUID(), startedAt }));
};

export const deleteTask = (task) => (dispatch, getState) => {
  // The server would stop the timer only when the deletion reaches it.
  if (selectRunningEntry(getState())?.taskId === task.id) {
    dispatch(stopTimer());
  }
  dispatch(enqueueMutation('deleteTask', describeTask(task)));
};

export const restoreTask = (task) => enqueueMutation('restoreTask', { ...describeTask(task), task });

/** `fields` has `startedAt`, `stoppedAt` and `billable`. */
export const createEntry = (task, fields) =>
  enqueueMutation('createEntry', { ...describeTask(task), entryId: randomUUID(), ...fields });

const describeEntry = ({ id, taskId, taskTitle }) => ({ entryId: id, taskId, taskTitle });

export const updateEntry = (entry, fields) =>
  enqueueMutation('updateEntry', { ...describeEntry(entry), fields, updatedAt: entry.updatedAt });

export const deleteEntry = (entry) => enqueueMutation('deleteEntry', describeEntry(entry));

export const createComment = (task, text) =>
  enqueueMutation('createComment', { ...describeTask(task), commentId: randomUUID(), fields: { text } });

export const updateComment = (task, { id: commentId, updatedAt }, text) =>
  enqueueMutation('updateComment', { ...describeTask(task), commentId, fields: { text }, updatedAt });

export const deleteComment = (task, comment) =>
  enqueueMutation('deleteComment', { ...describeTask(task), commentId: comment.id });

/** Returns the new board's id. */
export const createBoard = (fields) => (dispatch) => {
  const boardId = randomUUID();
  dispatch(enqueueMutation('createBoard', { boardId, boardName: fields.name, fields }));
  return boardId;
};

export const updateBoard = ({ id: boardId, name: boardName, updatedAt }, fields) =>
  enqueueMutation('updateBoard', { boardId, boardName, fields, updatedAt });

/** Queues a refused change again, on top of the version that the member sees now. */
export const reapplyRejection =
  ({ id, type, payload }) =>
  (dispatch, getState) => {
    const record = MUTATION_DEFINITIONS[type].findRecord?.(selectWorkspaceData(getState()), payload);
    dispatch(enqueueMutation(type, record ? { ...payload, updatedAt: record.updatedAt } : payload));
    dispatch(rejectionRemoved(id));
  };

/** Undoes "Discard". Its toast can outlast a sign-out, and another account must not get the text. */
export const restoreRejection = (rejection) => (dispatch, getState) => {
  if (getState().session.memberships.some(({ memberId }) => memberId === rejection.memberId)) {
    dispatch(rejectionRestored(rejection));
  }
};
