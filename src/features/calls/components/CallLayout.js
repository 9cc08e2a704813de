import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme';

/** The frame of the call screens: `children` fill the safe area above the row of `controls`. */
export function CallLayout({ controls, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layout, { paddingTop: insets.top + 8, paddingBottom: insets.bottom + 28 }]}>
      <View style={styles.content}>{children}</View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: 18, paddingHorizontal: spacing.gutter },
  content: { flex: 1, gap: 10 },
  controls: { minHeight: 90, flexDirection: 'row' },
});
