import dayjs from 'dayjs';

import { convertToCalendarDate } from '../../../domain/dates';
import { getMonday } from './periods';

const MAX_BUCKET_COUNT = 31;
const UNITS = ['day', 'week', 'month'];

function getBucketDate(calendarDate, unit) {
  return unit === 'week' ? getMonday(calendarDate) : convertToCalendarDate(dayjs(calendarDate).startOf(unit));
}

/**
 * Sums `days` (`{date, minutes}`) into a bucket for every day, week, month or year of the period,
 * in the smallest unit that fits a phone's chart. Returns `{unit, buckets}`.
 */
export function buildTimeline(days, { periodFrom, periodTo }) {
  const countBuckets = (unit) => dayjs(periodTo).diff(getBucketDate(periodFrom, unit), unit) + 1;
  const unit = UNITS.find((candidate) => countBuckets(candidate) <= MAX_BUCKET_COUNT) ?? 'year';
  const firstBucketDate = dayjs(getBucketDate(periodFrom, unit));
  const buckets = Array.from({ length: countBuckets(unit) }, (_, index) => ({
    date: convertToCalendarDate(firstBucketDate.add(index, unit)),
    minutes: 0,
  }));
  for (const { date, minutes } of days) {
    buckets[dayjs(date).diff(firstBucketDate, unit)].minutes += minutes;
  }
  return { unit, buckets };
}
