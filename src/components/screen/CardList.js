import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { FLOATING_BUTTON_CLEARANCE } from './floatingButtonClearance';
import { ScrollBody } from './ScrollBody';
import { useRefreshControl } from './useRefreshControl';

const getItemId = (item) => item.id;

function CardGap() {
  return <View style={styles.gap} />;
}

/**
 * A virtualised list of cards, which shows `emptyState` when `data` is empty.
 * With `query`, pulling refetches it, and reaching the end loads its next page.
 */
export function CardList({ data, query, onRefresh = query?.refetch, header, emptyState, ...listProps }) {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);

  if (data.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        {header}
        {emptyState}
      </ScrollBody>
    );
  }
  return (
    <FlashList
      data={data}
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={
        query?.isFetchingNextPage ? <ActivityIndicator color={colors.brand} style={styles.spinner} /> : null
      }
      onEndReached={() => query?.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: 14, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.cardGap, marginBottom: spacing.cardGap },
  gap: { height: spacing.cardGap },
  spinner: { marginTop: 16 },
});
