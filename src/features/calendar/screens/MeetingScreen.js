import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  ListRow,
  Markdown,
  Notice,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { radii } from '../../../theme';
import { AttendeeRow } from '../components/AttendeesField';
import { CancelMeetingButton, EditMeetingButton } from '../components/MeetingActions';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useCalendarEvent } from '../hooks/useCalendarQueries';

const SKELETON = (
  <SkeletonList rowCount={3}>
    <Skeleton height={200} radius={radii.card} />
  </SkeletonList>
);

function MeetingDetails({ meeting, occurrenceDate, onRefresh }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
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
          {Boolean(meeting.seriesId) && (
            <ListRow
              icon={Repeat}
              tone="blue"
              title={t('meeting.partOfSeries')}
              subtitle={t('meeting.editedAlone')}
            />
          )}
        </Column>
      </Card>
      {Boolean(meeting.notes) && (
        <>
          <SectionHeader title={t('meeting.notes')} />
          <Card>
            <Markdown text={meeting.notes} />
          </Card>
        </>
      )}
      <SectionHeader title={`${t('meeting.attendees')} · ${meeting.attendeeIds.length}`} />
      <RowGroup>
        {meeting.attendeeIds.map((memberId) => (
          <AttendeeRow
            key={memberId}
            memberId={memberId}
            isOrganiser={memberId === meeting.creatorId}
            onPress={() => navigation.navigate('Profile', { memberId })}
          />
        ))}
      </RowGroup>
      {meeting.canDelete && <CancelMeetingButton meeting={meeting} />}
    </ScrollBody>
  );
}

export function MeetingScreen({ route }) {
  const { t } = useTranslation('calendar');
  const { eventId, occurrenceDate } = route.params;
  const query = useCalendarEvent(eventId, occurrenceDate);
  const editButton = query.data?.canEdit && !query.isError && <EditMeetingButton meeting={query.data} />;

  return (
    <Screen title={t('meeting.screenTitle')} actions={editButton}>
      <QueryView query={query} skeleton={SKELETON}>
        {(meeting) => (
          <MeetingDetails meeting={meeting} occurrenceDate={occurrenceDate} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
