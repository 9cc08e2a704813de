import { getDayBounds } from './dates';
import { calculateMinutesWithin } from './minutes';

/** Sums the share of `entries` that falls on `calendarDate`. A running entry counts until `now`. */
export function sumMinutesOnDate(entries, calendarDate, now) {
  const [dayStart, dayEnd] = getDayBounds(calendarDate);
  return entries.reduce((total, entry) => {
    const stoppedAt = entry.stoppedAt ? Date.parse(entry.stoppedAt) : now;
    return total + calculateMinutesWithin(Date.parse(entry.startedAt), stoppedAt, dayStart, dayEnd);
  }, 0);
}
