import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useMembership } from '../../../../store';
import { buildTimeline, getDeliveryStatus } from '../../lib/timeline';
import { MessageRow } from './MessageRow';

const HIGHLIGHT_TOP_OFFSET = 160;

/** A few read-only messages, scrolled to the highlighted `messageId`. */
export function ContextList({ chat, messages, messageId, onOpenActions }) {
  const navigation = useNavigation();
  const { memberId } = useMembership();
  const scrollRef = useRef(null);
  const openQuote = (quotedId) => navigation.push('MessageContext', { chatId: chat.id, messageId: quotedId });

  function scrollToRow({ nativeEvent }) {
    const y = Math.max(0, nativeEvent.layout.y - HIGHLIGHT_TOP_OFFSET);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  const renderRow = ({ message, ...row }) => (
    <View key={message.id} onLayout={message.id === messageId ? scrollToRow : undefined}>
      <MessageRow
        {...row}
        message={message}
        status={message.senderId === memberId ? getDeliveryStatus(message, chat.othersReadSequence) : null}
        isInGroupChat={chat.kind !== 'personal'}
        isHighlighted={message.id === messageId}
        onOpenActions={onOpenActions}
        onOpenQuote={openQuote}
      />
    </View>
  );

  return (
    <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {buildTimeline(messages, []).reverse().map(renderRow)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: 12 } });
