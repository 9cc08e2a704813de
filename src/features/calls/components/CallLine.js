import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { AppText, Column, IconTile, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useMembership } from '../../../store';
import { createStyles } from '../../../theme';
import { useStartCall } from '../hooks/useCalls';
import { getLineKey } from '../lib/callState';

const OWN_STATUS_KEYS = { missed: 'status.unanswered', declined: 'status.declined', busy: 'status.busy' };

function chooseTile({ kind, outcome }, isOwn) {
  const isMissed = !isOwn && (outcome === 'missed' || outcome === 'busy');
  const incomingIcon = isMissed ? PhoneMissed : PhoneIncoming;
  const audioIcon = isOwn ? PhoneOutgoing : incomingIcon;
  const unansweredTone = isMissed ? 'red' : 'grey';
  return {
    icon: kind === 'video' ? Video : audioIcon,
    tone: outcome === 'completed' ? 'green' : unansweredTone,
  };
}

/** The bubble of an ended call. Pressing it calls again. */
export function CallLine({ message }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { formatDuration, formatTime } = useFormat();
  const startCall = useStartCall();
  const isOwn = message.senderId === useMembership().memberId;
  const { kind, outcome, durationSeconds } = message.details;

  function describeResult() {
    if (outcome !== 'completed') {
      return isOwn && t(OWN_STATUS_KEYS[outcome]);
    }
    return durationSeconds < 60
      ? t('line.seconds', { seconds: durationSeconds })
      : formatDuration(Math.round(durationSeconds / 60));
  }

  return (
    <Touchable
      accessibilityHint={t('controls.callAgain')}
      onPress={() => startCall(message.chatId, kind)}
      style={[styles.bubble, isOwn ? styles.ownCorner : styles.otherCorner]}
    >
      <IconTile {...chooseTile(message.details, isOwn)} />
      <Column style={styles.text}>
        <AppText variant="label">{t(getLineKey(message.details, isOwn))}</AppText>
        <AppText variant="meta">
          {[describeResult(), formatTime(message.createdAt)].filter(Boolean).join(' · ')}
        </AppText>
      </Column>
    </Touchable>
  );
}

export function CallLinePreview({ message }) {
  const { t } = useTranslation('calls');
  const isOwn = message.senderId === useMembership().memberId;
  return t(getLineKey(message.details, isOwn));
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 18,
    backgroundColor: colors.surface,
  },
  ownCorner: { borderBottomRightRadius: 4 },
  otherCorner: { borderBottomLeftRadius: 4 },
  text: { flexShrink: 1 },
}));
