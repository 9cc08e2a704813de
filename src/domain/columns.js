export const FIRST_COLUMN_KEY = 'new';
export const LAST_COLUMN_KEY = 'done';

export const POSITION_STEP = 1024;
const MIN_POSITION_GAP = 0.001;

/** The server's order: by position, then by id. */
export function compareCards(first, second) {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}

/** Returns the tasks of one column in order. */
export function listColumnTasks(tasks, boardId, status) {
  return tasks.filter((task) => task.boardId === boardId && task.status === status).sort(compareCards);
}

/**
 * Returns a position for an insertion at `index`, or null if the gap there is too small.
 * Mirrored by server/crewday/tasks/ordering.py; both are tested against test/cases/positions.json.
 */
export function calculatePosition(positions, index) {
  if (index === positions.length) {
    return (positions.at(-1) ?? 0) + POSITION_STEP;
  }
  if (index === 0) {
    return positions[0] - POSITION_STEP;
  }
  const halfGap = (positions[index] - positions[index - 1]) / 2;
  return halfGap >= MIN_POSITION_GAP ? positions[index - 1] + halfGap : null;
}
