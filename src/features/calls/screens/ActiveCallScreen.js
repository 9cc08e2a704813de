import { LinearGradient } from 'expo-linear-gradient';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, IconButton, Row } from '../../../components';
import { useServices } from '../../../runtime';
import { createStyles, MIN_TOUCH_SIZE, radii, useTheme } from '../../../theme';
import { useChat } from '../../chats';
import { CallControls } from '../components/CallControls';
import { CallIdentity } from '../components/CallIdentity';
import { CallLayout } from '../components/CallLayout';
import { CallStatus } from '../components/CallStatus';
import { MediaBanner } from '../components/MediaBanner';
import { NameTag, ParticipantGrid } from '../components/ParticipantGrid';
import { useCallManager } from '../hooks/useCalls';
import { getSessionStatus } from '../lib/callState';
import { MAX_FONT_SCALE } from '../lib/fontScale';

const SCRIM_LOCATIONS = [0, 0.11, 0.26, 0.66, 0.84, 1];

/** Returns "grid" for a group, "video" for one person's picture, or "identity" for the avatar. */
function chooseLayout(chat, peers) {
  if (peers.length > 0 && chat?.kind !== 'personal') {
    return 'grid';
  }
  const [peer] = peers;
  return peer?.status === 'connected' && peer.isCameraOn && peer.videoTrack ? 'video' : 'identity';
}

function TopBar({ chat, session, hasTitle }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const manager = useCallManager();
  return (
    <Row>
      <IconButton
        icon={ChevronDown}
        label={t('controls.minimize')}
        color="onFill"
        onPress={() => manager.setMinimized(true)}
        style={styles.barButton}
      />
      <Column fill>
        {hasTitle && (
          <>
            <AppText
              variant="header"
              color="onFill"
              align="center"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {chat?.title}
            </AppText>
            <CallStatus
              session={session}
              variant="body"
              color="onFill"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            />
          </>
        )}
      </Column>
      <View style={styles.barEnd}>
        {session.localMedia.isCameraOn && (
          <IconButton
            icon={SwitchCamera}
            label={t('controls.switchCamera')}
            color="onFill"
            onPress={manager.switchCamera}
            style={styles.barButton}
          />
        )}
      </View>
    </Row>
  );
}

export function ActiveCallScreen({ session, isSpeakerOn }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { callScrimGradient } = useTheme();
  const { VideoView } = useServices().callMedia;
  const chat = useChat(session.chatId);
  const { peers, localMedia } = session;
  const layout = chooseLayout(chat, peers);
  const mutedTag = peers[0]?.isMuted && (
    <NameTag
      isMuted
      ellipsizeMode="middle"
      label={t('peerMuted', { name: chat?.title })}
      style={styles.mutedTag}
    />
  );

  return (
    <>
      {layout === 'video' && (
        <>
          <VideoView track={peers[0].videoTrack} style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={callScrimGradient}
            locations={SCRIM_LOCATIONS}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <CallLayout controls={<CallControls session={session} isSpeakerOn={isSpeakerOn} />}>
        <TopBar chat={chat} session={session} hasTitle={layout !== 'identity'} />
        <MediaBanner failures={localMedia.failures} />
        <Column fill>
          {layout === 'grid' && <ParticipantGrid peers={peers} localMedia={localMedia} />}
          {layout === 'video' && mutedTag}
          {layout === 'identity' && (
            <CallIdentity chat={chat} isPulsing={getSessionStatus(session) !== 'connected'}>
              <CallStatus session={session} />
              {mutedTag}
            </CallIdentity>
          )}
          {layout !== 'grid' && localMedia.videoTrack && (
            <View accessible role="img" aria-label={t('selfView')} style={styles.selfView}>
              <VideoView
                isOnTop
                track={localMedia.videoTrack}
                isMirrored={localMedia.isFrontCamera}
                style={StyleSheet.absoluteFill}
              />
            </View>
          )}
        </Column>
      </CallLayout>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  barButton: { backgroundColor: colors.callControl },
  barEnd: { width: MIN_TOUCH_SIZE },
  mutedTag: { alignSelf: 'center', maxWidth: '100%' },
  selfView: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    height: '24%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.onCallMuted,
    borderRadius: radii.card,
    backgroundColor: colors.callTile,
  },
}));
