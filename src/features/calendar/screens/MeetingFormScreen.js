import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader, showToast } from '../../../components';
import { convertToCalendarDate } from '../../../domain/dates';
import { openTab } from '../../../lib/openScreen';
import { useMembership } from '../../../store';
import { MeetingForm } from '../components/MeetingForm';
import { useCreateEvent, useUpdateMeeting } from '../hooks/useCalendarMutations';
import { useCalendarEvent } from '../hooks/useCalendarQueries';
import { getDefaultTimes } from '../lib/meetingTimes';

function NewMeetingForm({ date, hour }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { memberId } = useMembership();
  const { mutateAsync: createEvent } = useCreateEvent();
  const [id] = useState(randomUUID);
  const [times] = useState(() => getDefaultTimes({ date, hour }, Date.now()));

  async function createMeeting(values) {
    await createEvent({ id, kind: 'meeting', ...values });
    showToast(t('meeting.created'));
    openTab(navigation, 'Calendar', { date: convertToCalendarDate(values.start) });
  }

  return (
    <MeetingForm
      title={t('meeting.new')}
      submitLabel={t('meeting.create')}
      eventId={id}
      organiserId={memberId}
      defaultValues={{ title: '', notes: '', attendeeIds: [], repeat: 'never', repeatUntil: null, ...times }}
      onSubmit={createMeeting}
    />
  );
}

function EditMeetingForm({ initialMeeting, seriesScope }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { mutateAsync: updateMeeting } = useUpdateMeeting();
  // A refetch must not replace the version that the member is editing.
  const [meeting] = useState(initialMeeting);
  const { id, creatorId, title, notes, repeat, repeatUntil, occurrence, updatedAt } = meeting;
  const { start, end } = occurrence ?? meeting;
  const scope = repeat === 'never' ? 'all' : seriesScope;
  const attendeeIds = meeting.attendeeIds.filter((memberId) => memberId !== creatorId);

  async function saveMeeting(values) {
    await updateMeeting({ eventId: id, occurrenceDate: occurrence?.localDate, scope, updatedAt, ...values });
    showToast(t('meeting.saved'));
    if (repeat === 'never') {
      navigation.goBack();
    } else {
      // The previous screen shows a date that the series may no longer have.
      openTab(navigation, 'Calendar', { date: convertToCalendarDate(values.start) });
    }
  }

  return (
    <MeetingForm
      title={t('meeting.edit')}
      eventId={id}
      organiserId={creatorId}
      scope={meeting.seriesId ? 'occurrence' : scope}
      defaultValues={{ title, notes, start, end, attendeeIds, repeat, repeatUntil }}
      onSubmit={saveMeeting}
    />
  );
}

function MeetingLoader({ eventId, occurrenceDate, scope = 'all' }) {
  const { t } = useTranslation('calendar');
  return (
    <FormLoader title={t('meeting.edit')} query={useCalendarEvent(eventId, occurrenceDate)}>
      {(meeting) => <EditMeetingForm initialMeeting={meeting} seriesScope={scope} />}
    </FormLoader>
  );
}

/**
 * Edits the meeting `eventId`, or creates one at the optional `date` and `hour`.
 * For a series, `scope` is an item of `listSeriesScopes`, counted from `occurrenceDate`.
 */
export function MeetingFormScreen({ route }) {
  return route.params?.eventId ? <MeetingLoader {...route.params} /> : <NewMeetingForm {...route.params} />;
}
