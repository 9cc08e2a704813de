import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '../../../runtime';
import { useMembership } from '../../../store';
import { receiveMessage, refetchAfterRunningFetch, refetchChats, updateChat } from '../api/cacheUpdates';
import { chatKeys } from '../api/queryKeys';
import { useOutboxSender } from '../hooks/useOutbox';
import { applyOthersReadSequence, applyUnreadState } from '../lib/chatState';

/** Applies the chat events to the cache and sends the outbox, whichever screen is open. */
export function ChatSync() {
  const queryClient = useQueryClient();
  const { memberId } = useMembership();
  useOutboxSender();

  useSocketEvent('connect', () => refetchAfterRunningFetch(queryClient, { queryKey: chatKeys.all }));
  useSocketEvent('message:new', (message) => receiveMessage(queryClient, message));
  useSocketEvent('message:changed', (message) => receiveMessage(queryClient, message));
  useSocketEvent('chat:changed', () => refetchChats(queryClient));
  // A chat's title is the name of a member or client.
  useSocketEvent('directory:changed', () => refetchChats(queryClient));
  useSocketEvent('chat:unread', (state) =>
    updateChat(queryClient, state.chatId, (chat) => applyUnreadState(chat, state)),
  );
  useSocketEvent('message:read', (event) => {
    if (event.memberId !== memberId) {
      updateChat(queryClient, event.chatId, (chat) => applyOthersReadSequence(chat, event.readSequence));
    }
  });

  return null;
}
