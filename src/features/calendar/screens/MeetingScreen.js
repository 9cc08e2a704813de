import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  IconButton,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
} from '../../../components';
import { useIsOnline } from '../../../store';
import { AttendeeRow } from '../components/AttendeesField';
import { CancelMeetingButton } from '../components/CancelMeetingButton';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useCalendarEvent } from '../hooks/useCalendarQueries';

function MeetingDetails({ meeting, occurrenceDate, onRefresh }) {
  const { t } = useTranslation('calendar');
  const { formatDate, formatDuration, formatLongDate, formatTimeRange } = useCalendarFormat();
  const { start, end } = meeting.occurrence ?? meeting;
  const durationMinutes = Math.round((Date.parse(end) - Date.parse(start)) / 60_000);

  return (
    <ScrollBody onRefresh={onRefresh}>
      {meeting.cancelledDates.includes(occurrenceDate) && (
        <Notice message={t('meeting.occurrenceCancelled', { date: formatDate(occurrenceDate) })} />
      )}
      <Card>
        <AppText role="heading" variant="title" selectable>
          {meeting.title}
        </AppText>
        <Column>
          <ListRow icon={Calendar} tone="brand" title={formatLongDate(start)} />
          <ListRow
            icon={Clock}
            tone="sky"
            title={formatTimeRange({ start, end })}
            subtitle={formatDuration(durationMinutes)}
          />
          {meeting.repeat !== 'never' && (
            <ListRow
              icon={Repeat}
              tone="blue"
              title={t(`repeats.${meeting.repeat}`)}
              subtitle={
                meeting.repeatUntil
                  ? t('meeting.until', { date: formatDate(meeting.repeatUntil) })
                  : t('meeting.noLastDate')
              }
            />
          )}
        </Column>
      </Card>
      {Boolean(meeting.notes) && (
        <>
          <SectionHeader title={t('meeting.notes')} />
          <Card>
            <AppText variant="message" selectable>
              {meeting.notes}
            </AppText>
          </Card>
        </>
      )}
      <SectionHeader title={`${t('meeting.attendees')} · ${meeting.attendeeIds.length}`} />
      <RowGroup>
        {meeting.attendeeIds.map((memberId) => (
          <AttendeeRow key={memberId} memberId={memberId} isOrganiser={memberId === meeting.creatorId} />
        ))}
      </RowGroup>
      {meeting.canDelete && <CancelMeetingButton meeting={meeting} />}
    </ScrollBody>
  );
}

export function MeetingScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const { eventId, occurrenceDate } = route.params;
  const isOnline = useIsOnline();
  const query = useCalendarEvent(eventId, occurrenceDate);
  const editButton = query.data?.canEdit && !query.isError && (
    <IconButton
      icon={Pencil}
      size={20}
      label={t('edit')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('MeetingForm', { eventId, occurrenceDate })}
    />
  );

  return (
    <Screen title={t('meeting.screenTitle')} actions={editButton}>
      <QueryView query={query}>
        {(meeting) => (
          <MeetingDetails meeting={meeting} occurrenceDate={occurrenceDate} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
