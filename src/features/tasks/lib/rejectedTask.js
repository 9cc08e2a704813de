// A task that was created offline is refused if its board, column, performer or project is gone by then.
// Every later change to it is refused too, including its logged time.
import { enqueueMutation, reapplyRejection, rejectionRemoved } from '../../../sync';

const isFieldChange = ({ type }) => type === 'createTask' || type === 'updateTask';

export const filterTaskRejections = (rejections, taskId) =>
  rejections.filter(({ payload }) => payload.taskId === taskId);

/** Returns the task's fields as the member last saw them. */
export function mergeRejectedFields(taskRejections) {
  return Object.assign({}, ...taskRejections.filter(isFieldChange).map(({ payload }) => payload.fields));
}

/** Queues the task under its original id with new `fields`, followed by its time, comments and plans. */
export const recreateTask = (taskId, taskRejections, fields) => (dispatch) => {
  dispatch(
    enqueueMutation('createTask', { taskId, taskTitle: fields.title, boardId: fields.boardId, fields }),
  );
  for (const rejection of taskRejections) {
    dispatch(isFieldChange(rejection) ? rejectionRemoved(rejection.id) : reapplyRejection(rejection));
  }
};
