import dayjs from 'dayjs';

const QUARTER_PATTERN = /^(\d{4})-Q([1-4])$/;

/** Returns the period, such as "2027-Q2", that is `quarterOffset` quarters after `calendarDate`'s. */
export function getQuarter(calendarDate, quarterOffset = 0) {
  const date = dayjs(calendarDate).add(quarterOffset * 3, 'month');
  return `${date.year()}-Q${Math.floor(date.month() / 3) + 1}`;
}

/** Returns null if `period` is a year or free text. */
export function parseQuarter(period) {
  const match = QUARTER_PATTERN.exec(period);
  return match && { year: match[1], number: match[2] };
}

/** Lists `storedPeriods` with this quarter, the next one and their years, latest first. */
export function listPeriods(today, storedPeriods) {
  const quarters = [getQuarter(today), getQuarter(today, 1)];
  const years = quarters.map((quarter) => parseQuarter(quarter).year);
  return [...new Set([...quarters, ...years, ...storedPeriods])].sort().reverse();
}
