import { createQueryMatcher } from '../../../lib/textSearch';

/** A `performerId` that matches the tasks without a performer. */
export const UNASSIGNED = 'unassigned';

export const NO_FILTERS = { performerId: null, departmentId: null, boardId: null };

export function matchesBoard({ departmentId, boardId }, board) {
  return (!departmentId || board.departmentId === departmentId) && (!boardId || board.id === boardId);
}

/** Returns a predicate for the tasks of `performerId`, if any, whose title or description has `query`. */
export function createTaskMatcher(performerId, query) {
  const matchesQuery = createQueryMatcher(query);
  return (task) =>
    (!performerId || (task.performerId ?? UNASSIGNED) === performerId) &&
    matchesQuery(`${task.title} ${task.description}`);
}
