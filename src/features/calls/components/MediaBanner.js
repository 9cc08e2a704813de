import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { AppText, Row, Touchable } from '../../../components';
import { useServices } from '../../../runtime';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../../theme';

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
      <AppText color="title" style={styles.message}>
        {t(`banner.${getMessageKey(failures)}`)}
      </AppText>
      {Object.values(failures).includes('refused') && (
        <Touchable onPress={callMedia.openSettings} style={styles.action}>
          <AppText variant="label" style={styles.actionLabel}>
            {t('banner.settings')}
          </AppText>
        </Touchable>
      )}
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
  message: { flex: 1, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { color: tones.notice.text },
}));
