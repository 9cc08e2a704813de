import { useRoute } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, Row, Sheet, Touchable } from '../../../components';
import { useIsOnline } from '../../../store';
import { selectPendingMutations, selectRejections } from '../../../sync';
import { createStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { NotSavedNotices } from './NotSavedNotices';

function Strip({ icon: Icon, text, isWarning = false }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const color = isWarning ? tones.amber.text : colors.onFill;
  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      style={[styles.strip, isWarning && styles.warning]}
    >
      <Icon size={15} color={color} />
      <AppText maxFontSizeMultiplier={1.4} style={[styles.text, { color }]}>
        {text}
      </AppText>
    </Row>
  );
}

function ConnectionStrip() {
  const { t } = useTranslation('offline');
  const isOnline = useIsOnline();
  const stalledCount = useSelector((state) =>
    state.device.isQueueStalled ? selectPendingMutations(state).length : 0,
  );
  const waitingText = stalledCount > 0 && t('changesWaiting', { count: stalledCount });

  if (isOnline) {
    return waitingText && <Strip icon={CloudUpload} text={waitingText} />;
  }
  return <Strip icon={CloudOff} text={[t('offline'), waitingText].filter(Boolean).join(' · ')} />;
}

function NotSavedStrip({ count }) {
  const { t } = useTranslation('offline');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('changesNotSaved', { count })} onPress={() => setIsOpen(true)}>
        <Strip isWarning icon={TriangleAlert} text={t('changesNotSaved', { count })} />
      </Touchable>
      {isOpen && (
        <Sheet title={t('reviewTitle')} onClose={() => setIsOpen(false)}>
          <NotSavedNotices />
        </Sheet>
      )}
    </>
  );
}

export function StatusStrips() {
  const { t } = useTranslation('offline');
  const isStorageFailing = useSelector((state) => state.device.isStorageFailing);
  const isSignedIn = useSelector((state) => state.session.accountId !== null);
  const rejectionCount = useSelector(selectRejections).length;
  // My Day shows the notices themselves.
  const isMyDay = useRoute().name === 'MyDay';
  return (
    <>
      {isSignedIn && <ConnectionStrip />}
      {isStorageFailing && <Strip isWarning icon={HardDrive} text={t('storageFailing')} />}
      {rejectionCount > 0 && !isMyDay && <NotSavedStrip count={rejectionCount} />}
    </>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  strip: { paddingHorizontal: spacing.gutter, paddingVertical: 6, backgroundColor: colors.offlineSurface },
  warning: { minHeight: MIN_TOUCH_SIZE, backgroundColor: tones.amber.fill },
  text: { flexShrink: 1, fontSize: 13 },
}));
