import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, IconTile, ListRow, MemberAvatar, Pill, Touchable } from '../../../components';
import { useNow } from '../../../lib/useNow';
import { useDirectoryRecord } from '../../../sync';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { getAbsenceTone, getMeetingIcon, getMeetingTone } from '../lib/appearance';

const CLOCK_INTERVAL_MS = 30_000;
const LEADING_SIZE = 30;

export function MeetingRow({ meeting }) {
  const { t } = useTranslation('calendar');
  const { formatMeetingSummary } = useCalendarFormat();
  const { openMeeting } = useOpenEvent();
  const now = useNow(CLOCK_INTERVAL_MS);
  const isInProgress = Date.parse(meeting.start) <= now && now < Date.parse(meeting.end);

  return (
    <ListRow
      icon={getMeetingIcon(meeting)}
      tone={getMeetingTone(meeting)}
      title={meeting.title}
      subtitle={formatMeetingSummary(meeting)}
      trailing={isInProgress ? <Pill tone="red" label={t('now')} /> : undefined}
      onPress={() => openMeeting(meeting)}
    />
  );
}

function AllDayRow({ leading, title, pill, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <AppText variant="label" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {pill}
    </Touchable>
  );
}

function AbsenceRow({ absence }) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useCalendarFormat();
  const { openAbsence } = useOpenEvent();
  const member = useDirectoryRecord('members', absence.creatorId);
  const approvedLabel =
    absence.startDate === absence.endDate ? t('away') : t('awayUntil', { date: formatDate(absence.endDate) });
  const label = absence.absenceStatus === 'approved' ? approvedLabel : t('absenceRequested');

  return (
    <AllDayRow
      leading={<MemberAvatar memberId={absence.creatorId} size={LEADING_SIZE} />}
      title={member?.name}
      pill={<Pill tone={getAbsenceTone(absence)} label={label} />}
      onPress={() => openAbsence(absence)}
    />
  );
}

function DeadlineRow({ deadline }) {
  const { t } = useTranslation('calendar');
  const { openDeadline } = useOpenEvent();
  return (
    <AllDayRow
      leading={<IconTile icon={Flag} tone="red" size={LEADING_SIZE} />}
      title={deadline.title}
      pill={<Pill tone="red" label={t('deadline')} />}
      onPress={() => openDeadline(deadline)}
    />
  );
}

/** Returns an array, so that `RowGroup` draws a line between the rows. */
export function buildAllDayRows({ absences, deadlines }) {
  return [
    ...absences.map((absence) => <AbsenceRow key={absence.id} absence={absence} />),
    ...deadlines.map((deadline) => <DeadlineRow key={deadline.taskId} deadline={deadline} />),
  ];
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1, minWidth: '30%' },
});
