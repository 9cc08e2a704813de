import { buildCarriedItems } from '../../domain/dayPlan';
import { getPlanItemKey, storeDayPlan, storePlanItem, storeRecord } from '../snapshot';
import { getTaskKey } from './taskMutations';

const CARRY_OVER_KEY = 'carry-over';

const planItemOrdering = {
  getRecordKey: ({ taskId }) => `plan:${taskId}`,
  getDependencyKeys: (payload) => [getTaskKey(payload), CARRY_OVER_KEY],
};

export function listItemsToCarry(snapshot, planDate) {
  const isTaskOpen = (item) => snapshot.tasks[item.taskId]?.doneAt === null;
  return buildCarriedItems(Object.values(snapshot.planItems).filter(isTaskOpen), planDate);
}

export const dayPlanMutations = {
  // Queued, and not only derived on the phone, so that the server carries a task before it is marked done.
  carryOver: {
    isAutomatic: true,
    getRecordKey: () => CARRY_OVER_KEY,
    apply(snapshot, { planDate }) {
      listItemsToCarry(snapshot, planDate).forEach((item) => storePlanItem(snapshot, item));
    },
    buildRequest: ({ planDate }) => ({ method: 'POST', url: `/day-plan/${planDate}/carry-over` }),
    storeResponse: (snapshot, dayPlan, { memberId }) => storeDayPlan(snapshot, dayPlan, memberId),
  },

  planTask: {
    ...planItemOrdering,
    apply(snapshot, { planDate, taskId, plannedMin }) {
      const carriedFrom = snapshot.planItems[getPlanItemKey(planDate, taskId)]?.carriedFrom ?? null;
      storePlanItem(snapshot, { taskId, planDate, plannedMin, carriedFrom });
    },
    /** The body is a {@link import('../../api/schema').components['schemas']['DayPlanItemUpdate']}. */
    buildRequest: ({ planDate, taskId, plannedMin }) => ({
      method: 'PUT',
      url: `/day-plan/${planDate}/tasks/${taskId}`,
      data: { plannedMin },
    }),
    storeResponse(snapshot, item) {
      storePlanItem(snapshot, item);
      storeRecord(snapshot.tasks, item.task);
    },
  },

  unplanTask: {
    ...planItemOrdering,
    apply(snapshot, { planDate, taskId }) {
      for (const item of Object.values(snapshot.planItems)) {
        const isLaterCopy =
          item.planDate > planDate && item.carriedFrom !== null && item.carriedFrom <= planDate;
        if (item.taskId === taskId && (item.planDate === planDate || isLaterCopy)) {
          item.isRemoved = true;
        }
      }
    },
    buildRequest: ({ planDate, taskId }) => ({
      method: 'DELETE',
      url: `/day-plan/${planDate}/tasks/${taskId}`,
    }),
  },
};
