import { useTranslation } from 'react-i18next';

import { convertToCalendarDate } from '../../../domain/dates';
import { translateError } from '../../../i18n';
import { useFormat } from '../../../i18n/useFormat';

/** `useFormat` with the calendar's own formatters added. */
export function useCalendarFormat() {
  const { t } = useTranslation('calendar');
  const formatters = useFormat();
  const { formatDate, formatTime } = formatters;

  /** "3 May – 5 May", or one date. */
  function formatAbsenceDates({ startDate, endDate }) {
    return startDate === endDate
      ? formatDate(startDate)
      : `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }

  /** "09:00–09:50", with the dates if the meeting ends on a later day. */
  function formatTimeRange({ start, end }) {
    const endsOnStartDate = convertToCalendarDate(start) === convertToCalendarDate(Date.parse(end) - 1);
    return endsOnStartDate
      ? `${formatTime(start)}–${formatTime(end)}`
      : `${formatDate(start)}, ${formatTime(start)} – ${formatDate(end)}, ${formatTime(end)}`;
  }

  /** "09:00–09:50 · 5 people". */
  function formatMeetingSummary(meeting) {
    const count = meeting.attendeeIds.length;
    return count > 1 ? `${formatTimeRange(meeting)} · ${t('people', { count })}` : formatTimeRange(meeting);
  }

  /** Like `translateError`, but an overlap names the dates of the approved absence. */
  function formatAbsenceError(error) {
    return error.code === 'absence_overlap'
      ? t('absence.overlap', { dates: formatAbsenceDates(error.serverRecord) })
      : translateError(error);
  }

  return { ...formatters, formatAbsenceDates, formatTimeRange, formatMeetingSummary, formatAbsenceError };
}
