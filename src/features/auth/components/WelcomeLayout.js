import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Column, Logo } from '../../../components';
import { spacing, useTheme } from '../../../theme';

// Keeps the submit button visible below the focused field.
const KEYBOARD_CLEARANCE = 120;

/** The frame of the screens before a workspace is open. */
export function WelcomeLayout({ title, subtitle, footer, children }) {
  const { signInGradient } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={signInGradient} locations={[0, 0.6, 1]} style={styles.background}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + 24, paddingBottom: insets.bottom + 12 },
        ]}
      >
        <Column gap={spacing.fieldGap} style={styles.main}>
          <Column gap={8} style={styles.heading}>
            <Logo />
            <AppText role="heading" variant="hero" color="brandText" align="center" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="message" color="muted" align="center">
              {subtitle}
            </AppText>
          </Column>
          {children}
        </Column>
        {footer}
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 24 },
  main: { flexGrow: 1, justifyContent: 'center' },
  heading: { alignItems: 'center', marginBottom: 16 },
  title: { marginTop: 10, fontSize: 30, lineHeight: 38 },
});
