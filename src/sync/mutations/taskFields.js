// The phone's prediction of what the server does with a task's fields. Arguments are Immer drafts.
import { calculatePosition, LAST_COLUMN_KEY, listColumnTasks, POSITION_STEP } from '../../domain/columns';
import { readDraft } from '../snapshot';

/** Puts `task` after `previousTaskId`: first for null, and last for an id that is not in its column. */
function positionTask(snapshot, task, previousTaskId) {
  const otherTasks = Object.values(readDraft(snapshot.tasks)).filter((other) => other.id !== task.id);
  const columnTasks = listColumnTasks(otherTasks, task.boardId, task.status);
  const previousIndex = columnTasks.findIndex((other) => other.id === previousTaskId);
  const index = previousTaskId === null || previousIndex >= 0 ? previousIndex + 1 : columnTasks.length;

  task.position = calculatePosition(
    columnTasks.map((other) => other.position),
    index,
  );
  if (task.position === null) {
    columnTasks.splice(index, 0, task);
    columnTasks.forEach(({ id }, columnIndex) => {
      const columnTask = id === task.id ? task : snapshot.tasks[id];
      columnTask.position = (columnIndex + 1) * POSITION_STEP;
    });
  }
}

export function assignTaskFields(snapshot, task, { previousTaskId, ...fields }, changedAt) {
  const { boardId, status } = task;
  Object.assign(task, fields);
  task.doneAt = task.status === LAST_COLUMN_KEY ? (task.doneAt ?? changedAt) : null;
  if (previousTaskId !== undefined || task.boardId !== boardId || task.status !== status) {
    positionTask(snapshot, task, previousTaskId);
  }
}
