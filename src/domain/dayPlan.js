// Mirrored by server/crewday/day_plan/rules.py; both are tested against test/cases/dayPlan.json.
import { compareDates } from './dates';

const FALLBACK_PLANNED_MINUTES = 30;
const MAX_PLANNED_MINUTES = 24 * 60;
const OVER_PLAN_PERCENT = 110;

/** Returns the items to add to `planDate`. Each task's latest item up to that date decides. */
export function buildCarriedItems(openTaskItems, planDate) {
  const itemsByDate = openTaskItems
    .filter((item) => item.planDate <= planDate)
    .sort((first, second) => compareDates(first.planDate, second.planDate));
  const latestItems = new Map(itemsByDate.map((item) => [item.taskId, item]));
  return [...latestItems.values()]
    .filter((item) => item.planDate < planDate && !item.isRemoved)
    .map((item) => ({ ...item, planDate, carriedFrom: item.carriedFrom ?? item.planDate }));
}

export function calculateDefaultPlannedMinutes(estimateMin, loggedMinutes) {
  const remainingMinutes = estimateMin - loggedMinutes;
  return remainingMinutes > 0 ? Math.min(remainingMinutes, MAX_PLANNED_MINUTES) : FALLBACK_PLANNED_MINUTES;
}

export function isOverPlan(plannedMinutes, loggedMinutes) {
  return plannedMinutes > 0 && loggedMinutes * 100 > plannedMinutes * OVER_PLAN_PERCENT;
}
