import dayjs from 'dayjs';

import { getDayBounds } from '../../../domain/dates';

const MINUTES_PER_DAY = 24 * 60;
const MIN_BLOCK_MINUTES = 30;

export const HOUR_HEIGHT = 68;
export const HOUR_LABEL_WIDTH = 48;

export const convertMinutesToPoints = (minutes) => (minutes * HOUR_HEIGHT) / 60;

/** The grid shows wall-clock hours, so a daylight-saving day has 24 rows too. */
export function getMinuteOfDay(instant) {
  const time = dayjs(instant);
  return time.hour() * 60 + time.minute();
}

/**
 * Gives each half-open interval (`from`, `to`) the first lane that is free. `laneCount` is that of its
 * group: the intervals that overlap it directly or through others.
 */
export function assignLanes(intervals) {
  const sortedIntervals = [...intervals].sort(
    (first, second) => first.from - second.from || second.to - first.to,
  );
  const groups = [];
  for (const interval of sortedIntervals) {
    if (!groups.at(-1)?.laneEnds.some((laneEnd) => laneEnd > interval.from)) {
      groups.push({ laneEnds: [], items: [] });
    }
    const { laneEnds, items } = groups.at(-1);
    const freeLane = laneEnds.findIndex((laneEnd) => laneEnd <= interval.from);
    const lane = freeLane === -1 ? laneEnds.length : freeLane;
    laneEnds[lane] = interval.to;
    items.push({ ...interval, lane });
  }
  return groups.flatMap(({ laneEnds, items }) =>
    items.map((item) => ({ ...item, laneCount: laneEnds.length })),
  );
}

/** Returns `{meeting, from, to, lane, laneCount}` in minutes of `date`, each tall enough to read. */
export function layoutMeetings(meetings, date) {
  const [dayStart, dayEnd] = getDayBounds(date);
  return assignLanes(
    meetings.map((meeting) => {
      const startMinute = Date.parse(meeting.start) < dayStart ? 0 : getMinuteOfDay(meeting.start);
      const endMinute = Date.parse(meeting.end) >= dayEnd ? MINUTES_PER_DAY : getMinuteOfDay(meeting.end);
      const from = Math.min(startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
      return { meeting, from, to: Math.max(endMinute, from + MIN_BLOCK_MINUTES) };
    }),
  );
}

/** Returns `{absence | deadline, from, to, lane}` in indexes of `dates`. */
export function layoutAllDayEvents({ absences, deadlines }, dates) {
  const getSpan = (startDate, endDate) => ({
    from: dates.filter((date) => date < startDate).length,
    to: dates.filter((date) => date <= endDate).length,
  });
  const intervals = [
    ...absences.map((absence) => ({ absence, ...getSpan(absence.startDate, absence.endDate) })),
    ...deadlines.map((deadline) => ({ deadline, ...getSpan(deadline.deadline, deadline.deadline) })),
  ];
  return assignLanes(intervals.filter(({ from, to }) => from < to));
}
