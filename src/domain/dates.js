// A calendar date is a "YYYY-MM-DD" string, which reads the same in every time zone.
import dayjs from 'dayjs';

/** Returns the phone's calendar date at `instant`. */
export function convertToCalendarDate(instant) {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function addDays(calendarDate, dayCount) {
  return convertToCalendarDate(dayjs(calendarDate).add(dayCount, 'day'));
}

/** Returns the half-open interval of `calendarDate` in the phone's zone, in milliseconds since the epoch. */
export function getDayBounds(calendarDate) {
  return [dayjs(calendarDate).valueOf(), dayjs(addDays(calendarDate, 1)).valueOf()];
}

/** Orders two calendar dates. `localeCompare` would build a native collator for each pair on Hermes. */
export function compareDates(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
