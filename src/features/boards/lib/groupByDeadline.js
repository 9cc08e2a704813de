import { compareDates } from '../../../domain/dates';

const GROUP_KEYS = ['overdue', 'today', 'upcoming', 'undated'];

function getGroupKey({ deadline }, today) {
  if (!deadline) {
    return 'undated';
  }
  if (deadline === today) {
    return 'today';
  }
  return deadline < today ? 'overdue' : 'upcoming';
}

function compareTasks(first, second) {
  return (
    compareDates(first.deadline, second.deadline) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** Returns list rows: for each deadline group that has tasks, `{id, groupKey, count}` and then its tasks. */
export function groupByDeadline(tasks, today) {
  return GROUP_KEYS.flatMap((groupKey) => {
    const groupTasks = tasks.filter((task) => getGroupKey(task, today) === groupKey).sort(compareTasks);
    return groupTasks.length > 0 ? [{ id: groupKey, groupKey, count: groupTasks.length }, ...groupTasks] : [];
  });
}
