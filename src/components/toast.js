import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStore } from 'react-redux';

import { translateError } from '../i18n';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;
// Clears the tab bar and the timer strip, or a pinned footer.
const BOTTOM_OFFSET = 136;
const KEYBOARD_OFFSET = 88;

/** `action` is `{label, onPress}`, such as Undo. */
export function showToast(message, { action, isError = false } = {}) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    visibilityTime: action || isError ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: { message, action, isError },
  });
}

export function showErrorToast(error) {
  showToast(translateError(error), { isError: true });
}

/** An action such as Undo belongs to the workspace that was open when its toast appeared. */
function useHideOnWorkspaceChange(action) {
  const store = useStore();
  useEffect(() => {
    if (!action) {
      return undefined;
    }
    const { workspaceId } = store.getState().session;
    return store.subscribe(() => {
      if (store.getState().session.workspaceId !== workspaceId) {
        Toast.hide();
      }
    });
  }, [action, store]);
}

function ToastMessage({ message, action, isError }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = isError ? CircleAlert : CircleCheck;
  useHideOnWorkspaceChange(action);

  function runAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <View style={[styles.toast, isError && styles.errorToast]}>
      <Icon size={18} color={colors.onFill} />
      <AppText color="onFill" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="label" color="onInverseAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG = { message: ({ props, isVisible }) => (isVisible ? <ToastMessage {...props} /> : null) };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library's own keyboard avoidance works on iOS only.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radii.button,
    backgroundColor: colors.offlineSurface,
    boxShadow: shadows.raised,
  },
  errorToast: { backgroundColor: colors.dangerFill },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
