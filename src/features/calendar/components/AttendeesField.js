import Clock from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Column,
  FieldError,
  IconTile,
  ListRow,
  MemberAvatar,
  SelectField,
  useMemberOptions,
} from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useAvailability } from '../hooks/useCalendarQueries';

/** Returns a function from a member's id to `{text, icon?, tone?}`, which is null until `availability` loads. */
function useAvailabilityStatus(availability) {
  const { t } = useTranslation('calendar');
  const { formatDate, formatTimeRange } = useCalendarFormat();

  return function getStatus(memberId) {
    if (!availability) {
      return null;
    }
    const awayPeriod = availability.away.find((item) => item.memberId === memberId);
    if (awayPeriod) {
      return {
        icon: TreePalm,
        tone: 'violet',
        text: t('awayUntil', { date: formatDate(awayPeriod.endDate) }),
      };
    }
    const busyInterval = availability.busy.find((item) => item.memberId === memberId);
    if (busyInterval) {
      return { icon: Clock, tone: 'amber', text: t('meeting.busy', { time: formatTimeRange(busyInterval) }) };
    }
    return { text: t('meeting.free') };
  };
}

const renderStatusIcon = (status) =>
  status?.icon && <IconTile icon={status.icon} tone={status.tone} size={28} />;

export function AttendeeRow({ memberId, isOrganiser, statusText, ...rowProps }) {
  const { t } = useTranslation('calendar');
  const member = useDirectoryRecord('members', memberId);
  const details = [isOrganiser && t('meeting.organiser'), statusText];
  return (
    <ListRow
      leading={<MemberAvatar memberId={memberId} size={36} />}
      title={member?.name}
      subtitle={details.filter(Boolean).join(' · ') || member?.position}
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
  const getStatus = useAvailabilityStatus(availability);
  const options = useMemberOptions(attendeeIds)
    .filter((option) => option.value !== organiserId)
    .map((option) => {
      const status = getStatus(option.value);
      return { ...option, subtitle: status?.text ?? option.subtitle, accessory: renderStatusIcon(status) };
    });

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
            statusText={getStatus(memberId)?.text}
            trailing={renderStatusIcon(getStatus(memberId))}
          />
        ))}
      </Column>
      <FieldError message={isError && t('meeting.availabilityFailed')} />
    </Column>
  );
}
