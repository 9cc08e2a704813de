import dayjs from 'dayjs';

import { getDayBounds } from '../../../domain/dates';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';

const MINUTES_PER_DAY = 24 * 60;
const MIN_BLOCK_MINUTES = 30;

// The shortest block is a full touch target.
export const HOUR_HEIGHT = (MIN_TOUCH_SIZE * 60) / MIN_BLOCK_MINUTES;
export const HOUR_LABEL_WIDTH = 44;

export const convertMinutesToPoints = (minutes) => (minutes * HOUR_HEIGHT) / 60;

/** The grid shows wall-clock hours, so a daylight-saving day has 24 rows too. */
export function getMinuteOfDay(instant) {
  const time = dayjs(instant);
  return time.hour() * 60 + time.minute();
}

/**
 * Gives each half-open interval (`from`, `to`) the first lane that is free, and returns them in groups that
 * overlap directly or through others. `laneCount` is that of the interval's group.
 */
export function groupIntoLanes(intervals) {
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
  return groups.map(({ laneEnds, items }) => items.map((item) => ({ ...item, laneCount: laneEnds.length })));
}

function mergeBlocks(blocks) {
  return {
    meetings: blocks.flatMap((block) => block.meetings),
    from: blocks[0].from,
    to: Math.max(...blocks.map((block) => block.to)),
    lane: 0,
    laneCount: 1,
  };
}

/**
 * Returns `{meetings, from, to, lane, laneCount}` in minutes of `date`, each tall enough to read. A block has
 * one meeting, except that overlapping meetings that need more than `maxLaneCount` lanes share one.
 */
export function layoutMeetings(meetings, date, maxLaneCount = Infinity) {
  const [dayStart, dayEnd] = getDayBounds(date);
  const intervals = meetings.map((meeting) => {
    const startMinute = Date.parse(meeting.start) < dayStart ? 0 : getMinuteOfDay(meeting.start);
    const endMinute = Date.parse(meeting.end) >= dayEnd ? MINUTES_PER_DAY : getMinuteOfDay(meeting.end);
    const from = Math.min(startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
    return { meetings: [meeting], from, to: Math.max(endMinute, from + MIN_BLOCK_MINUTES) };
  });
  return groupIntoLanes(intervals).flatMap((blocks) =>
    blocks[0].laneCount > maxLaneCount ? mergeBlocks(blocks) : blocks,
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
  return groupIntoLanes(intervals.filter(({ from, to }) => from < to)).flat();
}
