import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchMessageContext, fetchMessagePage } from '../api/messagesApi';
import { buildHistoryQuery } from '../api/queries';
import { chatKeys } from '../api/queryKeys';
import { keepNewestPage, PAGE_SIZE, prependPage } from '../lib/history';

const PREFETCHED_CHAT_COUNT = 10;

export function useHistory(chatId) {
  const queryClient = useQueryClient();

  // The cache is stored on the phone, so a closed conversation keeps only one page in it.
  useEffect(
    () => () => {
      queryClient.setQueryData(chatKeys.getHistory(chatId), (history) => history && keepNewestPage(history));
    },
    [chatId, queryClient],
  );

  return useQuery(buildHistoryQuery(chatId));
}

export function useMessageContext(chatId, messageId) {
  return useQuery({
    queryKey: chatKeys.getContext(messageId),
    queryFn: () => fetchMessageContext(chatId, messageId),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Its variable is the id of the oldest message held. */
export function useLoadOlderMessages(chatId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (anchorId) => fetchMessagePage(chatId, { before: anchorId, limit: PAGE_SIZE }),
    onSuccess: (page, anchorId) =>
      queryClient.setQueryData(
        chatKeys.getHistory(chatId),
        (history) => history && prependPage(history, anchorId, page),
      ),
  });
}

/** Loads the recent chats that the phone holds nothing of, so that they open at once and offline. */
export function usePrefetchHistories(chats) {
  const queryClient = useQueryClient();
  useEffect(() => {
    chats
      ?.slice(0, PREFETCHED_CHAT_COUNT)
      .filter((chat) => !queryClient.getQueryState(chatKeys.getHistory(chat.id)))
      .forEach((chat) => queryClient.prefetchQuery(buildHistoryQuery(chat.id)));
  }, [chats, queryClient]);
}
