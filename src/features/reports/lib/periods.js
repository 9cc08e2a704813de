// A period is `{periodFrom, periodTo}`: two inclusive calendar dates, named as the API names them.
import dayjs from 'dayjs';

import { addDays, convertToCalendarDate } from '../../../domain/dates';

export const DAYS_PER_WEEK = 7;

export function getMonday(calendarDate) {
  const daysSinceMonday = (dayjs(calendarDate).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(calendarDate, -daysSinceMonday);
}

export function getWeekPeriod(calendarDate) {
  const monday = getMonday(calendarDate);
  return { periodFrom: monday, periodTo: addDays(monday, DAYS_PER_WEEK - 1) };
}

function getUnitPeriod(date, unit) {
  return {
    periodFrom: convertToCalendarDate(date.startOf(unit)),
    periodTo: convertToCalendarDate(date.endOf(unit)),
  };
}

const PERIOD_BUILDERS_BY_PRESET = {
  thisWeek: getWeekPeriod,
  last30Days: (today) => ({ periodFrom: addDays(today, -29), periodTo: today }),
  thisMonth: (today) => getUnitPeriod(dayjs(today), 'month'),
  lastMonth: (today) => getUnitPeriod(dayjs(today).subtract(1, 'month'), 'month'),
  thisYear: (today) => getUnitPeriod(dayjs(today), 'year'),
};

export const PERIOD_PRESETS = Object.keys(PERIOD_BUILDERS_BY_PRESET);

export function getPresetPeriod(preset, today) {
  return PERIOD_BUILDERS_BY_PRESET[preset](today);
}
