import { addDays, compareDates } from '../../../domain/dates';
import { createQueryMatcher } from '../../../lib/textSearch';

const DUE_SOON_DAY_COUNT = 2;
const MAX_GROUP_SIZE = 50;
const NO_DEADLINE = '9999-12-31';

function sortByDeadline(tasks) {
  const getDeadline = (task) => task.deadline ?? NO_DEADLINE;
  return tasks
    .sort((first, second) => compareDates(getDeadline(first), getDeadline(second)))
    .slice(0, MAX_GROUP_SIZE);
}

/** Returns the non-empty groups of open tasks to offer: matches of `query`, or else own and unassigned. */
export function suggestTasks({ tasks, memberId, today, query }) {
  const openTasks = tasks.filter((task) => !task.doneAt);
  const ownTasks = openTasks.filter((task) => task.performerId === memberId);
  const lastDueSoonDate = addDays(today, DUE_SOON_DAY_COUNT);
  const isDueSoon = (task) => task.deadline !== null && task.deadline <= lastDueSoonDate;
  const matchesQuery = createQueryMatcher(query);

  const tasksByGroup = query
    ? { matches: openTasks.filter((task) => matchesQuery(task.title)) }
    : {
        dueSoon: ownTasks.filter(isDueSoon),
        assigned: ownTasks.filter((task) => !isDueSoon(task)),
        unassigned: openTasks.filter((task) => !task.performerId),
      };
  return Object.entries(tasksByGroup)
    .filter(([, groupTasks]) => groupTasks.length > 0)
    .map(([name, groupTasks]) => ({ name, tasks: sortByDeadline(groupTasks) }));
}
