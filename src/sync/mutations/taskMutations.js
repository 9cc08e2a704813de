import { FIRST_COLUMN_KEY } from '../../domain/columns';
import { storeRecord } from '../snapshot';
import { getBoardKey } from './boardMutations';
import { buildVersionedBody } from './buildVersionedBody';
import { assignTaskFields } from './taskFields';

export const getTaskKey = ({ taskId }) => `task:${taskId}`;

const storeTask = (snapshot, task) => storeRecord(snapshot.tasks, task);
const removeTask = (snapshot, { taskId }) => delete snapshot.tasks[taskId];

const listTypedTexts = ({ fields }) => {
  const checklistText = fields.checklist?.map((item) => item.title).join('; ');
  return [fields.title, fields.description, checklistText].filter(Boolean);
};

const taskWriteOrdering = {
  getRecordKey: getTaskKey,
  getDependencyKeys: ({ boardId }) => [getBoardKey({ boardId })],
};

function buildNewTask(taskId, { memberId, createdAt }) {
  return {
    id: taskId,
    description: '',
    status: FIRST_COLUMN_KEY,
    checklist: [],
    performerId: null,
    creatorId: memberId,
    clientId: null,
    projectId: null,
    deadline: null,
    estimateMin: 0,
    loggedMinutes: 0,
    commentCount: 0,
    createdAt,
    updatedAt: null,
    canEdit: true,
    canDelete: true,
  };
}

export const taskMutations = {
  /** `fields` is a {@link import('../../api/schema').components['schemas']['TaskCreate']}. */
  createTask: {
    ...taskWriteOrdering,
    apply(snapshot, { taskId, fields }, mutation) {
      if (!snapshot.tasks[taskId]) {
        snapshot.tasks[taskId] = buildNewTask(taskId, mutation);
        assignTaskFields(snapshot, snapshot.tasks[taskId], fields, mutation.createdAt);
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
    ...taskWriteOrdering,
    apply(snapshot, { taskId, fields }, mutation) {
      if (snapshot.tasks[taskId]) {
        assignTaskFields(snapshot, snapshot.tasks[taskId], fields, mutation.createdAt);
      }
    },
    buildRequest: (payload) => ({
      method: 'PATCH',
      url: `/tasks/${payload.taskId}`,
      data: buildVersionedBody(payload),
    }),
    storeResponse: storeTask,
    removeRecord: removeTask,
    findRecord: (snapshot, { taskId }) => snapshot.tasks[taskId],
    listTypedTexts,
  },

  deleteTask: {
    getRecordKey: getTaskKey,
    apply: removeTask,
    buildRequest: ({ taskId }) => ({ method: 'DELETE', url: `/tasks/${taskId}` }),
  },

  /** `task` is the record as it was when the member deleted it. */
  restoreTask: {
    getRecordKey: getTaskKey,
    apply(snapshot, { task }) {
      snapshot.tasks[task.id] ??= { ...task };
    },
    buildRequest: ({ taskId }) => ({ method: 'POST', url: `/tasks/${taskId}/restore` }),
    storeResponse: storeTask,
  },
};
