import { useTranslation } from 'react-i18next';

import { Notice, RowGroup, SectionHeader } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../store';
import { useCalendarMonth } from '../hooks/useCalendarQueries';
import {
  calculateMeetingMinutes,
  EMPTY_CALENDAR,
  filterDayEvents,
  getOccurrenceKey,
  WORKING_DAY_MINUTES,
} from '../lib/dayEvents';
import { MeetingRow } from './EventRows';

function useTodayMeetings() {
  const today = useToday();
  const { data = EMPTY_CALENDAR } = useCalendarMonth(today, 'mine');
  const { meetings } = filterDayEvents(data, today);
  return { meetings, meetingMinutes: calculateMeetingMinutes(meetings, today) };
}

export function OverloadNotice({ plannedMinutes }) {
  const { t } = useTranslation('calendar');
  const { formatDuration } = useFormat();
  const { meetingMinutes } = useTodayMeetings();
  const excessMinutes = meetingMinutes + plannedMinutes - WORKING_DAY_MINUTES;

  if (meetingMinutes === 0 || excessMinutes <= 0) {
    return null;
  }
  return (
    <Notice
      title={t('overload.title', { excess: formatDuration(excessMinutes) })}
      message={t('overload.message', {
        meetings: formatDuration(meetingMinutes),
        plan: formatDuration(plannedMinutes),
        workingDay: formatDuration(WORKING_DAY_MINUTES),
      })}
    />
  );
}

export function TodayMeetings() {
  const { t } = useTranslation('calendar');
  const { formatDuration } = useFormat();
  const { meetings, meetingMinutes } = useTodayMeetings();

  if (meetings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('todayMeetings', { duration: formatDuration(meetingMinutes) })} />
      <RowGroup>
        {meetings.map((meeting) => (
          <MeetingRow key={getOccurrenceKey(meeting)} meeting={meeting} />
        ))}
      </RowGroup>
    </>
  );
}
