import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { MessageItem } from './MessageItem';

const renderMessage = ({ item }) => <MessageItem message={item} />;

/** The list is inverted: `messages` are newest first, and `footer` is below the newest. */
export function MessageList({ messages, pendingId, footer, onEndReached }) {
  const listRef = useRef(null);

  useEffect(() => {
    if (pendingId) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [pendingId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      ListHeaderComponent={footer}
      onEndReached={onEndReached}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: 10 },
});
