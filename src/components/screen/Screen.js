import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../theme';
import { FeatureSlot } from '../FeatureSlot';
import { HasFloatingButtonContext } from './floatingButtonClearance';
import { Header } from './Header';
import { KeyboardSpacer } from './KeyboardSpacer';

/**
 * The frame of every screen: header, offline strip, content, timer strip and safe areas.
 * `footer` is pinned above the keyboard. `header` replaces the default one; `headerContent` extends it.
 * The content ends above the keyboard, unless `avoidsKeyboard` is false because it does so by itself.
 */
export function Screen({
  title,
  isRoot,
  actions,
  onBack,
  headerContent,
  header,
  footer,
  floatingButton,
  hasTimerStrip = !footer,
  avoidsKeyboard = true,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const bottomDistance = tabBarHeight ?? insets.bottom;

  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottomInset }]}>
      {header ?? (
        <Header title={title} isRoot={isRoot} actions={actions} onBack={onBack}>
          {headerContent}
        </Header>
      )}
      <FeatureSlot name="screenTop" />
      <View style={styles.content}>
        <HasFloatingButtonContext value={Boolean(floatingButton)}>{children}</HasFloatingButtonContext>
        {floatingButton}
      </View>
      {hasTimerStrip && <FeatureSlot name="screenBottom" />}
      {avoidsKeyboard && <KeyboardSpacer bottomDistance={bottomDistance} />}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomDistance }}>
          <View style={[styles.footer, { paddingBottom: bottomInset + 12 }]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: 10,
    paddingTop: 12,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
