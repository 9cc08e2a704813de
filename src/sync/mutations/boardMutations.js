import { listColumnTasks } from '../../domain/columns';
import { buildVersionedBody } from './buildVersionedBody';
import { assignTaskFields } from './taskFields';

export const getBoardKey = ({ boardId }) => `board:${boardId}`;

const findBoard = (snapshot, { boardId }) => snapshot.directory.boards.find(({ id }) => id === boardId);

const boardWrite = {
  getRecordKey: getBoardKey,
  storeResponse(snapshot, board) {
    Object.assign(findBoard(snapshot, { boardId: board.id }) ?? {}, board);
  },
  listTypedTexts: ({ fields }) =>
    [fields.name, fields.columns?.map((column) => column.title).join('; ')].filter(Boolean),
};

function moveColumnTasks(snapshot, boardId, taskDestinations, changedAt) {
  for (const [removedKey, status] of Object.entries(taskDestinations)) {
    for (const task of listColumnTasks(Object.values(snapshot.tasks), boardId, removedKey)) {
      assignTaskFields(snapshot, task, { status }, changedAt);
    }
  }
}

export const boardMutations = {
  /** `fields` is a {@link import('../../api/schema').components['schemas']['BoardCreate']}. */
  createBoard: {
    ...boardWrite,
    apply(snapshot, { boardId, fields }, { createdAt }) {
      if (!findBoard(snapshot, { boardId })) {
        snapshot.directory.boards.push({ ...fields, id: boardId, archivedAt: null, updatedAt: null });
        snapshot.loadedBoards[boardId] = { doneSince: createdAt, olderDoneCount: 0 };
      }
    },
    buildRequest: ({ boardId, fields }) => ({
      method: 'POST',
      url: '/boards',
      data: { ...fields, id: boardId },
    }),
  },

  /** `fields` with `updatedAt` is a {@link import('../../api/schema').components['schemas']['BoardUpdate']}. */
  updateBoard: {
    ...boardWrite,
    apply(snapshot, { boardId, fields: { isArchived, taskDestinations = {}, ...fields } }, { createdAt }) {
      const board = findBoard(snapshot, { boardId });
      if (board) {
        Object.assign(
          board,
          fields,
          isArchived !== undefined && { archivedAt: isArchived ? createdAt : null },
        );
        moveColumnTasks(snapshot, boardId, taskDestinations, createdAt);
      }
    },
    buildRequest: (payload) => ({
      method: 'PATCH',
      url: `/boards/${payload.boardId}`,
      data: buildVersionedBody(payload),
    }),
    findRecord: findBoard,
  },
};
