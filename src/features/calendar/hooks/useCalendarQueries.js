import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '../../../api';
import { fetchAbsences, fetchAvailability, fetchCalendar, fetchEvent } from '../api/calendarApi';
import { calendarKeys } from '../api/queryKeys';
import { listMonthWeeks } from '../lib/periods';

export const OPEN_REQUESTS_FILTER = { isReviewable: true, absenceStatus: 'requested', isEarliestFirst: true };

/** Loads the whole weeks of `date`'s month, so that all views of that month share one request. */
export function useCalendarMonth(date, scope) {
  const dates = listMonthWeeks(date).flat();
  const parameters = { from: dates[0], to: dates.at(-1), scope };
  return useQuery({
    queryKey: calendarKeys.range(parameters),
    queryFn: () => fetchCalendar(parameters),
    // A month of a large workspace would crowd everything else out of the stored cache.
    meta: { isPersisted: scope !== 'workspace' },
  });
}

export function useCalendarEvent(eventId, occurrenceDate) {
  return useQuery({
    queryKey: calendarKeys.event(eventId, occurrenceDate),
    queryFn: () => fetchEvent(eventId, occurrenceDate),
  });
}

export function useAvailability(parameters, { enabled }) {
  return useQuery({
    queryKey: calendarKeys.availability(parameters),
    queryFn: () => fetchAvailability(parameters),
    meta: { isPersisted: false },
    enabled,
  });
}

export function useAbsences(filter, { enabled = true } = {}) {
  return usePagedQuery({
    queryKey: calendarKeys.absences(filter),
    fetchPage: (cursor) => fetchAbsences(filter, cursor),
    enabled,
  });
}
