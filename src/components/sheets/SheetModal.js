import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../runtime/RuntimeContext';
import { createStyles, radii } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { TextInputComponentContext } from '../forms/Input';
import { Column, Row } from '../Row';

// Without this threshold, the sheet's drag takes the touches of horizontal lists on Android.
const DRAG_ACTIVATION_OFFSETS = [-12, 12];

function Backdrop(props) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

export function SheetHeader({ title, subtitle, onClose }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Column fill gap={2}>
        <AppText role="heading" variant="title" numberOfLines={3}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="meta">{subtitle}</AppText>}
      </Column>
      <IconButton icon={X} tone="grey" label={t('close')} onPress={onClose} />
    </Row>
  );
}

/** The base of `Sheet` and `ListSheet`. It is open while mounted; `onClose` must unmount it. */
export function SheetModal({ onClose, children, ...modalProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { SheetTextInput } = useServices();
  const modalRef = useRef(null);
  const onCloseRef = useRef(onClose);
  // The content renders in a portal above the navigator, which would lose the screen's navigation.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  useEffect(() => {
    onCloseRef.current = onClose;
    // The library reports a dismissal after its closing animation, when another sheet may be open.
    return () => {
      onCloseRef.current = null;
    };
  });

  useEffect(() => {
    const modal = modalRef.current;
    // Unlike `Keyboard.dismiss`, this also closes the keyboard of a WebView.
    KeyboardController.dismiss();
    modal.present();
    // Left to itself, the library keeps a sheet that is unmounted before its opening animation starts.
    return () => modal.dismiss();
  }, []);

  // A notification or a link may open another screen, which the sheet would cover.
  useEffect(() => navigation?.addListener('blur', () => onCloseRef.current?.()), [navigation]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      activeOffsetY={DRAG_ACTIVATION_OFFSETS}
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={() => onCloseRef.current?.()}
      {...modalProps}
    >
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <TextInputComponentContext value={SheetTextInput}>{children}</TextInputComponentContext>
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { width: 40, backgroundColor: colors.border },
}));
