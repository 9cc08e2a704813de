import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { AppText, Row, Touchable } from '../../../components';
import { useServices } from '../../../runtime';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../../theme';
import { MAX_FONT_SCALE } from '../lib/fontScale';

function getMessageKey({ audio, video }) {
  if (audio && video) {
    return audio === 'refused' && video === 'refused' ? 'both.refused' : 'both.unavailable';
  }
  return audio ? `audio.${audio}` : `video.${video}`;
}

/** Says which device the call goes without. `failures` is that of the local media. */
export function MediaBanner({ failures }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const { tones } = useTheme();
  const { callMedia } = useServices();
  if (!failures.audio && !failures.video) {
    return null;
  }
  const Icon = failures.audio ? MicOff : VideoOff;
  return (
    <Row role="alert" gap={10} style={styles.banner}>
      <Icon size={20} color={tones.notice.text} />
      <Row gap={0} style={styles.content}>
        <AppText color="title" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.message}>
          {t(`banner.${getMessageKey(failures)}`)}
        </AppText>
        {Object.values(failures).includes('refused') && (
          <Touchable onPress={callMedia.openSettings} style={styles.action}>
            <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.actionLabel}>
              {t('banner.settings')}
            </AppText>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  banner: {
    paddingHorizontal: spacing.cardPadding,
    borderWidth: 1,
    borderColor: tones.notice.border,
    borderRadius: radii.card,
    backgroundColor: tones.notice.fill,
  },
  // The action moves below the message if the two do not fit side by side.
  content: { flex: 1, flexWrap: 'wrap', justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: 10 },
  actionLabel: { color: tones.notice.text },
}));
