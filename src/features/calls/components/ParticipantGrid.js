import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, MemberAvatar, Row } from '../../../components';
import { useServices } from '../../../runtime';
import { useMembership } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { createStyles, radii, useTheme } from '../../../theme';
import { MAX_FONT_SCALE } from '../lib/fontScale';

const MAX_SINGLE_COLUMN_COUNT = 2;

/** A name over a picture, with an icon while that person is muted. */
export function NameTag({ label, isMuted, ellipsizeMode, style }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap={5} style={[styles.tag, style]}>
      {isMuted && (
        <View accessible role="img" aria-label={t('muted')}>
          <MicOff size={14} color={colors.onFill} />
        </View>
      )}
      <AppText
        variant="meta"
        color="onFill"
        numberOfLines={1}
        ellipsizeMode={ellipsizeMode}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.tagLabel}
      >
        {label}
      </AppText>
    </Row>
  );
}

function ParticipantTile({
  memberId,
  label,
  status = 'connected',
  isMuted,
  isCameraOn,
  videoTrack,
  isMirrored,
}) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { VideoView } = useServices().callMedia;
  const member = useDirectoryRecord('members', memberId);
  const isConnected = status === 'connected';
  return (
    <View testID="participant-tile" style={styles.tile}>
      {isConnected && isCameraOn && videoTrack ? (
        <VideoView track={videoTrack} isMirrored={isMirrored} style={StyleSheet.absoluteFill} />
      ) : (
        <MemberAvatar memberId={memberId} size={72} />
      )}
      {!isConnected && (
        <AppText color="onCallMuted" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`status.${status}`)}
        </AppText>
      )}
      <NameTag label={label ?? member?.name} isMuted={isMuted} style={styles.tileTag} />
    </View>
  );
}

/** Everyone in a group call, the member last. */
export function ParticipantGrid({ peers, localMedia }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { memberId } = useMembership();
  const tiles = [
    ...peers,
    { ...localMedia, memberId, label: t('you'), isMirrored: localMedia.isFrontCamera },
  ];
  const columnCount = tiles.length > MAX_SINGLE_COLUMN_COUNT ? 2 : 1;
  const height = `${100 / Math.ceil(tiles.length / columnCount)}%`;
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.memberId} style={[styles.cell, { flexBasis: `${100 / columnCount}%`, height }]}>
          <ParticipantTile {...tile} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { flexGrow: 1, padding: 4 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    overflow: 'hidden',
    borderRadius: radii.largeCard,
    backgroundColor: colors.callTile,
  },
  tag: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.round,
    backgroundColor: colors.pictureScrim,
  },
  tagLabel: { flexShrink: 1 },
  tileTag: { position: 'absolute', left: 8, bottom: 8, maxWidth: '88%' },
}));
