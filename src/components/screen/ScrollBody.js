import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { useRefreshControl } from './useRefreshControl';

/** Scrolling content with the gutter, and the card gap between its children. */
export function ScrollBody({ onRefresh, contentContainerStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap, padding: spacing.gutter, paddingTop: 14, paddingBottom: 24 },
});
