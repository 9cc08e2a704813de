import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsOnline, useMembership } from '../../../store';
import { updateChat } from '../api/cacheUpdates';
import { markChatRead } from '../api/messagesApi';
import { applyUnreadState } from '../lib/chatState';
import { findFirstUnreadMessage } from '../lib/timeline';

// A burst of messages is reported once.
const REPORT_DELAY_MS = 300;

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppInForeground = () => AppState.currentState !== 'background';

/** Moves the read position to `lastMessage` while the member can see the conversation. */
export function useMarkRead(chat, lastMessage) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const isVisibleAndUnread = isFocused && isInForeground && lastMessage?.sequence > chat.readSequence;
  const messageId = isOnline && isVisibleAndUnread ? lastMessage.id : null;

  useEffect(() => {
    if (!messageId) {
      return undefined;
    }
    const timer = setTimeout(() => {
      markChatRead(chat.id, messageId).then(
        (state) => updateChat(queryClient, chat.id, (cachedChat) => applyUnreadState(cachedChat, state)),
        // The chat stays unread, and is reported again once the connection returns or it is reopened.
        () => {},
      );
    }, REPORT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [chat.id, messageId, queryClient]);
}

/** Returns the id of the first message that was unread on opening. Later arrivals get no divider. */
export function useFirstUnreadId(chat, history, isCatchingUp) {
  const { memberId } = useMembership();
  const [readSequence] = useState(chat.readSequence);
  const [lastSequence, setLastSequence] = useState(Infinity);
  if (lastSequence === Infinity && !isCatchingUp) {
    setLastSequence(history.messages.at(-1)?.sequence ?? 0);
  }
  const message = findFirstUnreadMessage(history, readSequence, memberId);
  return message?.sequence <= lastSequence ? message.id : undefined;
}
