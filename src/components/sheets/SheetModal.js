import { BottomSheetBackdrop, BottomSheetHandle, BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useId, useRef, useState } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii } from '../../theme';
import { TextInputComponentContext } from '../forms/Input';
import { SheetContext, SheetStackContext } from './SheetContext';
import { SheetInput } from './SheetInput';
import { useConfirmDiscard } from './useConfirm';

// Without this threshold, the sheet's drag takes the touches of horizontal lists on Android.
const DRAG_ACTIVATION_OFFSETS = [-12, 12];

// The library gives each of its parts a role and an English label. Screen readers use the Close button.
const DECORATION_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

function Backdrop({ onPress, ...backdropProps }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      {...DECORATION_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

function Background({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return (
    <BottomSheetHandle {...DECORATION_PROPS} accessibilityHint={null} indicatorStyle={useStyles().handle} />
  );
}

/** Renders inside the portal, so that a closing sheet also learns that it is no longer on top. */
function SheetScope({ sheetId, navigation, route, requestClose, setHasUnsavedInput, children }) {
  const isOnTop = use(SheetStackContext).topSheetId === sheetId;
  return (
    <NavigationContext value={navigation}>
      <NavigationRouteContext value={route}>
        <SheetContext value={{ isOnTop, requestClose, setHasUnsavedInput }}>
          <TextInputComponentContext value={SheetInput}>{children}</TextInputComponentContext>
        </SheetContext>
      </NavigationRouteContext>
    </NavigationContext>
  );
}

/** The base of `Sheet` and `ListSheet`. It is open while mounted; `onClose` must unmount it. */
export function SheetModal({ onClose, children, ...modalProps }) {
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const sheetId = useId();
  const { addSheet } = use(SheetStackContext);
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const modalRef = useRef(null);
  const latestRef = useRef(null);
  // The content renders in a portal above the navigator, which would lose the screen's navigation.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);

  useEffect(() => {
    latestRef.current = { onClose, hasUnsavedInput, confirmDiscard };
    // The library reports a dismissal after its closing animation, when another sheet may be open.
    return () => {
      latestRef.current = null;
    };
  });

  const close = useCallback(() => latestRef.current?.onClose(), []);
  const requestClose = useCallback(async () => {
    if (!latestRef.current?.hasUnsavedInput || (await latestRef.current.confirmDiscard())) {
      close();
    }
  }, [close]);
  const renderBackdrop = useCallback(
    (props) => <Backdrop {...props} onPress={requestClose} />,
    [requestClose],
  );

  useEffect(() => {
    const modal = modalRef.current;
    // Unlike `Keyboard.dismiss`, this also closes the keyboard of a WebView.
    KeyboardController.dismiss();
    modal.present();
    // Left to itself, the library keeps a sheet that is unmounted before its opening animation starts.
    return () => modal.dismiss();
  }, []);

  useEffect(() => addSheet(sheetId), [addSheet, sheetId]);

  // A notification or a link may open another screen, which the sheet would cover. Typed text stays.
  useEffect(
    () => (hasUnsavedInput ? undefined : navigation?.addListener('blur', close)),
    [navigation, hasUnsavedInput, close],
  );

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      {...DECORATION_PROPS}
      stackBehavior="push"
      activeOffsetY={DRAG_ACTIVATION_OFFSETS}
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!hasUnsavedInput}
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={close}
      {...modalProps}
    >
      <SheetScope
        sheetId={sheetId}
        navigation={navigation}
        route={route}
        requestClose={requestClose}
        setHasUnsavedInput={setHasUnsavedInput}
      >
        {children}
      </SheetScope>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: { width: 40, backgroundColor: colors.border },
}));
