import { storeRecord } from '../snapshot';
import { buildVersionedBody } from './buildVersionedBody';
import { getTaskKey } from './taskMutations';

function addToCommentCount(snapshot, taskId, difference) {
  if (snapshot.tasks[taskId]) {
    snapshot.tasks[taskId].commentCount += difference;
  }
}

function removeComment(snapshot, { taskId, commentId }) {
  if (snapshot.comments[commentId]) {
    delete snapshot.comments[commentId];
    addToCommentCount(snapshot, taskId, -1);
  }
}

const getCommentKey = ({ commentId }) => `comment:${commentId}`;

const commentWrite = {
  getRecordKey: getCommentKey,
  getDependencyKeys: (payload) => [getTaskKey(payload)],
  storeResponse: (snapshot, comment) => storeRecord(snapshot.comments, comment),
  removeRecord: removeComment,
  listTypedTexts: ({ fields }) => [fields.text],
};

export const commentMutations = {
  /** `fields` is a {@link import('../../api/schema').components['schemas']['CommentCreate']}. */
  createComment: {
    ...commentWrite,
    apply(snapshot, { taskId, commentId, fields }, { memberId, createdAt }) {
      if (!snapshot.comments[commentId]) {
        const comment = { ...fields, id: commentId, taskId, authorId: memberId, createdAt };
        snapshot.comments[commentId] = {
          ...comment,
          editedAt: null,
          updatedAt: null,
          canEdit: true,
          canDelete: true,
        };
        addToCommentCount(snapshot, taskId, 1);
      }
    },
    buildRequest: ({ taskId, commentId, fields }) => ({
      method: 'POST',
      url: `/tasks/${taskId}/comments`,
      data: { ...fields, id: commentId },
    }),
  },

  /** `fields` with `updatedAt` is a {@link import('../../api/schema').components['schemas']['CommentUpdate']}. */
  updateComment: {
    ...commentWrite,
    apply(snapshot, { commentId, fields }, { createdAt }) {
      if (snapshot.comments[commentId]) {
        Object.assign(snapshot.comments[commentId], fields, { editedAt: createdAt });
      }
    },
    buildRequest: (payload) => ({
      method: 'PATCH',
      url: `/comments/${payload.commentId}`,
      data: buildVersionedBody(payload),
    }),
    findRecord: (snapshot, { commentId }) => snapshot.comments[commentId],
  },

  deleteComment: {
    getRecordKey: getCommentKey,
    apply: removeComment,
    buildRequest: ({ commentId }) => ({ method: 'DELETE', url: `/comments/${commentId}` }),
  },
};
