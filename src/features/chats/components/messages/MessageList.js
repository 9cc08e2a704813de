import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';

import { Button, IconButton } from '../../../../components';
import { useMembership } from '../../../../store';
import { createStyles, spacing, useTheme } from '../../../../theme';
import { useLoadOlderMessages } from '../../hooks/useHistory';
import { useScrollToMessage } from '../../hooks/useScrollToMessage';
import { buildTimeline, getDeliveryStatus } from '../../lib/timeline';
import { MessageRow } from './MessageRow';

const INITIAL_ROW_COUNT = 20;
// In screen heights. The default of 21 mounts more than a page of rows, and so fetches the next, on opening.
const WINDOW_SIZE = 5;
const JUMP_BUTTON_OFFSET = 400;
// A new message scrolls the list only if the member is already at its end.
const KEEP_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

const getRowKey = (row) => row.message.id;

function OlderMessagesStatus({ hasFailed, onRetry }) {
  const { t } = useTranslation('chats');
  const { colors } = useTheme();
  const styles = useStyles();
  return hasFailed ? (
    <Button variant="link" icon={RotateCw} label={t('loadOlder')} onPress={onRetry} />
  ) : (
    <ActivityIndicator color={colors.brand} style={styles.spinner} />
  );
}

/** The list is inverted: index 0 and offset 0 are the newest message, at the bottom. */
export function MessageList({ chat, history, outboxEntries, firstUnreadId, onOpenActions, onReply }) {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  const { memberId } = useMembership();
  const listRef = useRef(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const olderPage = useLoadOlderMessages(chat.id);
  const rows = useMemo(
    () => buildTimeline(history.messages, outboxEntries, firstUnreadId),
    [firstUnreadId, history.messages, outboxEntries],
  );

  function loadOlderMessages() {
    if (history.hasOlder && !olderPage.isPending) {
      olderPage.mutate(history.messages[0].id);
    }
  }

  const scroll = useScrollToMessage({ listRef, rows, firstUnreadId, loadOlderMessages });
  const scrollToNewest = () => listRef.current.scrollToOffset({ offset: 0 });

  const lastSentId = outboxEntries.at(-1)?.id;
  useEffect(() => {
    if (lastSentId) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [lastSentId]);

  const renderRow = ({ item }) => (
    <MessageRow
      {...item}
      status={
        item.message.senderId === memberId ? getDeliveryStatus(item.message, chat.othersReadSequence) : null
      }
      isInGroupChat={chat.kind !== 'personal'}
      isHighlighted={item.message.id === scroll.highlightedId}
      onOpenActions={onOpenActions}
      onOpenQuote={scroll.showMessage}
      onReply={onReply}
    />
  );

  return (
    <>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        maintainVisibleContentPosition={KEEP_POSITION}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          history.hasOlder ? (
            <OlderMessagesStatus hasFailed={olderPage.isError} onRetry={loadOlderMessages} />
          ) : null
        }
        onEndReached={olderPage.isError ? undefined : loadOlderMessages}
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > JUMP_BUTTON_OFFSET)}
        scrollEventThrottle={100}
        {...scroll.listProps}
      />
      {isScrolledBack && (
        <IconButton
          icon={ChevronDown}
          label={t('jumpToNewest')}
          onPress={scrollToNewest}
          style={styles.jump}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  content: { paddingVertical: 12 },
  spinner: { height: 44 },
  jump: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: 14,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
