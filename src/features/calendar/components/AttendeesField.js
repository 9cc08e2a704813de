import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Column,
  FieldError,
  ListRow,
  MemberAvatar,
  Pill,
  SelectField,
  useMemberOptions,
} from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useAvailability } from '../hooks/useCalendarQueries';

/** Renders nothing until `availability` has loaded. */
function AvailabilityPill({ availability, memberId }) {
  const { t } = useTranslation('calendar');
  const { formatDate, formatTimeRange } = useCalendarFormat();
  if (!availability) {
    return null;
  }
  const awayPeriod = availability.away.find((item) => item.memberId === memberId);
  if (awayPeriod) {
    return <Pill tone="violet" label={t('awayUntil', { date: formatDate(awayPeriod.endDate) })} />;
  }
  const busyInterval = availability.busy.find((item) => item.memberId === memberId);
  if (busyInterval) {
    return <Pill tone="amber" label={t('meeting.busy', { time: formatTimeRange(busyInterval) })} />;
  }
  return <Pill tone="green" label={t('meeting.free')} />;
}

export function AttendeeRow({ memberId, isOrganiser, ...rowProps }) {
  const { t } = useTranslation('calendar');
  const member = useDirectoryRecord('members', memberId);
  return (
    <ListRow
      leading={<MemberAvatar memberId={memberId} size={36} />}
      title={member?.name}
      subtitle={isOrganiser ? t('meeting.organiser') : member?.position}
      {...rowProps}
    />
  );
}

/** Its form value, `attendeeIds`, leaves out the organiser, who always attends. */
export function AttendeesField({ control, eventId, organiserId }) {
  const { t } = useTranslation('calendar');
  const [start, end, attendeeIds] = useWatch({ control, name: ['start', 'end', 'attendeeIds'] });
  const { data: availability, isError } = useAvailability(
    { start, end, excludedEventId: eventId },
    { enabled: Date.parse(end) > Date.parse(start) },
  );
  const options = useMemberOptions(attendeeIds)
    .filter((option) => option.value !== organiserId)
    .map((option) => ({
      ...option,
      accessory: <AvailabilityPill availability={availability} memberId={option.value} />,
    }));

  return (
    <Column gap={4}>
      <SelectField
        control={control}
        name="attendeeIds"
        label={t('meeting.attendees')}
        placeholder={t('meeting.addAttendees')}
        options={options}
        isMultiple
      />
      <Column>
        {[organiserId, ...attendeeIds].map((memberId) => (
          <AttendeeRow
            key={memberId}
            memberId={memberId}
            isOrganiser={memberId === organiserId}
            trailing={<AvailabilityPill availability={availability} memberId={memberId} />}
          />
        ))}
      </Column>
      <FieldError message={isError && t('meeting.availabilityFailed')} />
    </Column>
  );
}
