import cases from '../../test/cases/dayPlan.json';
import { buildCarriedItems, calculateDefaultPlannedMinutes, isOverPlan } from './dayPlan';

test.each(cases.overPlan)(
  '$logged of $planned planned minutes is over plan: $expected',
  ({ planned, logged, expected }) => {
    expect(isOverPlan(planned, logged)).toBe(expected);
  },
);

test.each(cases.defaultPlannedMinutes)(
  'estimate $estimate less $logged logged plans $expected',
  ({ estimate, logged, expected }) => {
    expect(calculateDefaultPlannedMinutes(estimate, logged)).toBe(expected);
  },
);

test.each(cases.carryOver)('carry-over: $name', ({ items, planDate, expected }) => {
  const taskItems = items.map((item) => ({ ...item, taskId: 'task' }));

  expect(buildCarriedItems(taskItems, planDate)).toMatchObject(expected);
});
