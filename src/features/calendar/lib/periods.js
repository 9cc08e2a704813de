import dayjs from 'dayjs';

import { addDays, convertToCalendarDate } from '../../../domain/dates';

export const DAYS_PER_WEEK = 7;

/** Returns Monday to Sunday of the week of `date`. */
export function listWeekDates(date) {
  const daysSinceMonday = (dayjs(date).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(date, index - daysSinceMonday));
}

/** Returns the four to six whole weeks that cover the month of `date`. */
export function listMonthWeeks(date) {
  const lastDate = convertToCalendarDate(dayjs(date).endOf('month'));
  const weeks = [listWeekDates(convertToCalendarDate(dayjs(date).startOf('month')))];
  while (weeks.at(-1).at(-1) < lastDate) {
    weeks.push(listWeekDates(addDays(weeks.at(-1).at(-1), 1)));
  }
  return weeks;
}

/** Moves `date` by `count` periods. `period` is "day", "week" or "month". */
export function shiftDate(date, period, count) {
  return convertToCalendarDate(dayjs(date).add(count, period));
}

/** Counts both ends of the range. */
export function countDays({ startDate, endDate }) {
  return Math.round(dayjs(endDate).diff(startDate, 'day', true)) + 1;
}
