import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, IconTile, Row } from '../../../components';
import { useMembership } from '../../../store';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';
import { useCallState, useStartCall } from '../hooks/useCalls';
import { useNotificationAction } from '../hooks/useNotificationAction';
import { isSessionActive, listJoinedParticipants, MAX_PARTICIPANT_COUNT } from '../lib/callState';

/** Offers to join the call that goes on in `chat` without this phone. */
export function OngoingCallBanner({ chat }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { memberId } = useMembership();
  const { ongoingCalls, session } = useCallState();
  const startCall = useStartCall();
  useNotificationAction(chat.id);

  const call = ongoingCalls.find(({ chatId }) => chatId === chat.id);
  if (!call || (isSessionActive(session) && session.chatId === chat.id)) {
    return null;
  }
  const participants = listJoinedParticipants(call);
  const otherCount = participants.filter((participant) => participant.memberId !== memberId).length;
  const isFull = otherCount >= MAX_PARTICIPANT_COUNT;
  return (
    <Row gap={10} style={styles.banner}>
      <IconTile icon={call.kind === 'video' ? Video : Phone} tone="green" />
      <Column style={styles.summary}>
        <AppText variant="label">{t('ongoing.title')}</AppText>
        <AppText variant="meta">
          {isFull ? t('status.full') : t('ongoing.participants', { count: participants.length })}
        </AppText>
      </Column>
      <Button
        label={t('ongoing.join')}
        disabled={isFull}
        onPress={() => startCall(chat.id, call.kind)}
        style={styles.button}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The button moves below the text if the two do not fit side by side.
  summary: { flexGrow: 1, flexShrink: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, borderRadius: radii.round, backgroundColor: colors.callFill },
}));
