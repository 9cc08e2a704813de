import Calendar from 'lucide-react-native/icons/calendar';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Column, IconTile, MemberAvatar, Pill, Row, Touchable } from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { ABSENCE_STATUS_TONES, ABSENCE_TYPE_ICONS } from '../lib/appearance';
import { countDays } from '../lib/periods';
import { ReviewButtons } from './ReviewButtons';

const PREVIEW_LINE_COUNT = 2;

function DetailRow({ icon, tone, text, numberOfLines }) {
  return (
    <Row gap={10}>
      <IconTile icon={icon} tone={tone} size={28} />
      <AppText color="title" numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

/** Shows the fields that the server sent. With `onPress` it is a list item, and long text is cut. */
export function AbsenceCard({ absence, onPress }) {
  const { t } = useTranslation('calendar');
  const { formatAbsenceDates } = useCalendarFormat();
  const { creatorId, absenceStatus, absenceType, notes, reviewComment } = absence;
  const member = useDirectoryRecord('members', creatorId);
  const reviewer = useDirectoryRecord('members', absence.reviewerId);
  const Summary = onPress ? Touchable : View;
  const numberOfLines = onPress && PREVIEW_LINE_COUNT;

  return (
    <Card style={styles.card}>
      <Summary onPress={onPress} style={styles.summary}>
        <Row gap={10} style={styles.member}>
          <MemberAvatar memberId={creatorId} size={42} />
          <Column fill>
            <AppText variant="cardTitle" numberOfLines={2}>
              {member?.name}
            </AppText>
            {Boolean(member?.position) && (
              <AppText variant="meta" numberOfLines={1}>
                {member.position}
              </AppText>
            )}
          </Column>
          <Pill tone={ABSENCE_STATUS_TONES[absenceStatus]} label={t(`statuses.${absenceStatus}`)} />
        </Row>
        <DetailRow
          icon={Calendar}
          tone="sky"
          text={`${formatAbsenceDates(absence)} · ${t('days', { count: countDays(absence) })}`}
        />
        {absenceType && (
          <DetailRow
            icon={ABSENCE_TYPE_ICONS[absenceType]}
            tone="violet"
            text={t(`absenceTypes.${absenceType}`)}
          />
        )}
        {Boolean(notes) && (
          <DetailRow icon={MessageSquareText} tone="grey" text={notes} numberOfLines={numberOfLines} />
        )}
        {reviewer && (
          <DetailRow
            icon={UserCheck}
            tone={ABSENCE_STATUS_TONES[absenceStatus]}
            text={
              reviewComment
                ? `${reviewer.name}: ${reviewComment}`
                : t('absence.reviewedBy', { name: reviewer.name })
            }
            numberOfLines={numberOfLines}
          />
        )}
      </Summary>
      {absence.canReview && <ReviewButtons key={absence.id} absence={absence} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  summary: { gap: 8 },
  member: { marginBottom: 4 },
  text: { flex: 1 },
});
