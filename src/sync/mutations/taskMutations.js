import { FIRST_COLUMN_KEY, LAST_COLUMN_KEY } from '../../domain/columns';
import { storeRecord } from '../snapshot';

export const getTaskKey = ({ taskId }) => `task:${taskId}`;

const storeTask = (snapshot, task) => storeRecord(snapshot.tasks, task);
const listTypedTexts = ({ fields }) => [fields.title, fields.description].filter(Boolean);

function assignFields(task, fields, changedAt) {
  Object.assign(task, fields);
  task.doneAt = task.status === LAST_COLUMN_KEY ? (task.doneAt ?? changedAt) : null;
}

function buildNewTask(taskId, { memberId, createdAt }) {
  return {
    id: taskId,
    description: '',
    status: FIRST_COLUMN_KEY,
    position: Number.MAX_SAFE_INTEGER,
    checklist: [],
    performerId: null,
    creatorId: memberId,
    clientId: null,
    projectId: null,
    deadline: null,
    estimateMin: 0,
    loggedMinutes: 0,
    createdAt,
    updatedAt: null,
    canEdit: true,
    canDelete: true,
  };
}

export const taskMutations = {
  /** `fields` is a {@link import('../../api/schema').components['schemas']['TaskCreate']}. */
  createTask: {
    getRecordKey: getTaskKey,
    apply(snapshot, { taskId, fields }, mutation) {
      if (!snapshot.tasks[taskId]) {
        snapshot.tasks[taskId] = buildNewTask(taskId, mutation);
        assignFields(snapshot.tasks[taskId], fields, mutation.createdAt);
      }
    },
    buildRequest: ({ taskId, fields }) => ({
      method: 'POST',
      url: '/tasks',
      data: { ...fields, id: taskId },
    }),
    storeResponse: storeTask,
    listTypedTexts,
  },

  /** `fields` with `updatedAt` is a {@link import('../../api/schema').components['schemas']['TaskUpdate']}. */
  updateTask: {
    getRecordKey: getTaskKey,
    apply(snapshot, { taskId, fields }, mutation) {
      if (snapshot.tasks[taskId]) {
        assignFields(snapshot.tasks[taskId], fields, mutation.createdAt);
      }
    },
    buildRequest: ({ taskId, fields, updatedAt }) => ({
      method: 'PATCH',
      url: `/tasks/${taskId}`,
      // A task whose creation was refused has no version; the epoch lets the server answer 404.
      data: { ...fields, updatedAt: updatedAt ?? new Date(0).toISOString() },
    }),
    storeResponse: storeTask,
    removeRecord: (snapshot, { taskId }) => delete snapshot.tasks[taskId],
    findRecord: (snapshot, { taskId }) => snapshot.tasks[taskId],
    listTypedTexts,
  },
};
