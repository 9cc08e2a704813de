import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { AppText, IconButton, Row, Touchable } from '../../../components';
import { useSocket } from '../../../runtime';
import { createStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { useChat } from '../../chats';
import { useCallManager, useCallState } from '../hooks/useCalls';
import { MAX_FONT_SCALE } from '../lib/fontScale';
import { CallStatus } from './CallStatus';

function SessionStrip({ session }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { colors } = useTheme();
  const manager = useCallManager();
  const chat = useChat(session.chatId);
  const { isMuted, isCameraOn } = session.localMedia;
  const isEnded = session.endReason !== null;
  const Icon = isCameraOn ? Video : Phone;

  return (
    <Row gap={0} style={[styles.strip, isEnded && styles.endedStrip]}>
      <Touchable
        accessibilityHint={t('ongoing.tapToReturn')}
        onPress={() => manager.setMinimized(false)}
        style={styles.summary}
      >
        <Icon size={17} color={colors.onFill} />
        <AppText
          variant="label"
          color="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {chat?.title}
        </AppText>
        <CallStatus
          session={session}
          variant="body"
          color="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.status}
        />
      </Touchable>
      {!isEnded && (
        <IconButton
          icon={isMuted ? MicOff : Mic}
          label={t('controls.mute')}
          role="switch"
          aria-checked={isMuted}
          color="onFill"
          size={20}
          onPress={() => manager.setMuted(!isMuted)}
        />
      )}
      <IconButton
        icon={isEnded ? X : PhoneOff}
        label={t(isEnded ? 'controls.close' : 'controls.hangUp')}
        color="onFill"
        size={20}
        onPress={manager.closeSession}
      />
    </Row>
  );
}

function WorkspaceCallStrip() {
  const { session, isMinimized } = useCallState();
  return session && isMinimized ? <SessionStrip session={session} /> : null;
}

/** The minimised call, under the header of every screen. Screens outside a workspace have no socket. */
export function CallStrip() {
  return useSocket() ? <WorkspaceCallStrip /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  strip: { paddingRight: 6, backgroundColor: colors.callFill },
  endedStrip: { backgroundColor: colors.offlineSurface },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: spacing.gutter,
  },
  title: { flexShrink: 1 },
  status: { maxWidth: '60%' },
}));
