import { getDayBounds } from '../../../domain/dates';

const MINUTE_MS = 60_000;

export const WORKING_DAY_MINUTES = 8 * 60;
export const EMPTY_CALENDAR = { meetings: [], absences: [], deadlines: [] };

export const getOccurrenceKey = (meeting) => `${meeting.eventId}:${meeting.occurrenceDate}`;

/** Returns the part of a `CalendarRead` that falls on `date` in the phone's zone. */
export function filterDayEvents({ meetings, absences, deadlines }, date) {
  const [dayStart, dayEnd] = getDayBounds(date);
  return {
    meetings: meetings.filter(({ start, end }) => Date.parse(start) < dayEnd && Date.parse(end) > dayStart),
    absences: absences.filter(({ startDate, endDate }) => startDate <= date && date <= endDate),
    deadlines: deadlines.filter(({ deadline }) => deadline === date),
  };
}

/** Returns the minutes of `date` that `meetings`, sorted by start, occupy. An overlap counts once. */
export function calculateMeetingMinutes(meetings, date) {
  const [dayStart, dayEnd] = getDayBounds(date);
  let countedUntil = dayStart;
  let totalMs = 0;
  for (const meeting of meetings) {
    const start = Math.max(Date.parse(meeting.start), countedUntil);
    const end = Math.min(Date.parse(meeting.end), dayEnd);
    if (end > start) {
      totalMs += end - start;
      countedUntil = end;
    }
  }
  return Math.round(totalMs / MINUTE_MS);
}
