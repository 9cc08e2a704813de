import dayjs from 'dayjs';

import { convertToCalendarDate } from '../../../domain/dates';

const DEFAULT_DURATION_MINUTES = 60;
const DEFAULT_START_HOUR = 10;

/** Returns a new meeting's times: at `hour` of `date`, else the next full hour today, else mid-morning. */
export function getDefaultTimes({ date, hour }, now) {
  const isToday = !date || date === convertToCalendarDate(now);
  const start =
    hour === undefined && isToday
      ? dayjs(now).add(1, 'hour').startOf('hour')
      : dayjs(date)
          .hour(Number(hour ?? DEFAULT_START_HOUR))
          .startOf('hour');
  return { start: start.toISOString(), end: start.add(DEFAULT_DURATION_MINUTES, 'minute').toISOString() };
}

/** Returns the end that keeps the meeting's duration when it moves to `newStart`. */
export function getMovedEnd({ start, end }, newStart) {
  const durationMinutes = dayjs(end).diff(start, 'minute');
  return dayjs(newStart)
    .add(durationMinutes > 0 ? durationMinutes : DEFAULT_DURATION_MINUTES, 'minute')
    .toISOString();
}
