import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useMembership } from '../../../store';
import { useDirectory } from '../../../sync';
import { chatListQuery } from '../api/queries';
import { countUnreadMessages, sortByActivity } from '../lib/chatState';

export function useChats() {
  return useQuery({ ...chatListQuery, select: sortByActivity });
}

/** Its `data` is null if the member is not in the chat. */
export function useChatQuery(chatId) {
  const findChat = (chats) => chats?.find((chat) => chat.id === chatId) ?? null;
  return useQuery({
    ...chatListQuery,
    select: findChat,
    // A notification can name a chat that is newer than the cached list.
    refetchOnMount: (query) => (findChat(query.state.data) ? false : 'always'),
  });
}

/** @returns {import('../../../api/schema').components['schemas']['ChatRead'] | undefined} */
export function useChat(chatId) {
  return useChatQuery(chatId).data ?? undefined;
}

export function useUnreadCount() {
  return useQuery({ ...chatListQuery, select: countUnreadMessages }).data ?? 0;
}

/** Returns the directory records of the chat's members, the signed-in member excepted. */
export function useOtherMembers({ memberIds }) {
  const { memberId } = useMembership();
  const { members } = useDirectory();
  return useMemo(
    () => members.filter(({ id }) => id !== memberId && memberIds.includes(id)),
    [memberId, memberIds, members],
  );
}
