import { applyLastMessage, mergeFetchedChat } from '../lib/chatState';
import { applyChanges } from '../lib/history';
import { chatKeys } from './queryKeys';

/** Refetches the queries that match `filters`. A fetch that is running began too early, so it ends first. */
export async function refetchAfterRunningFetch(queryClient, filters) {
  await queryClient.invalidateQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

export function refetchChats(queryClient) {
  return refetchAfterRunningFetch(queryClient, { queryKey: chatKeys.list });
}

/** Replaces a chat with `changeChat(chat)`, or refetches the list if the chat is not in it yet. */
export function updateChat(queryClient, chatId, changeChat) {
  const chats = queryClient.getQueryData(chatKeys.list);
  if (chats?.some((chat) => chat.id === chatId)) {
    queryClient.setQueryData(
      chatKeys.list,
      chats.map((chat) => (chat.id === chatId ? changeChat(chat) : chat)),
    );
  } else {
    refetchChats(queryClient);
  }
}

/** Puts a chat that a write returned into the list. */
export function storeChat(queryClient, chat) {
  queryClient.setQueryData(chatKeys.list, (chats = []) => [
    ...chats.filter(({ id }) => id !== chat.id),
    mergeFetchedChat(
      chats.find(({ id }) => id === chat.id),
      chat,
    ),
  ]);
}

/** Drops a chat that the member deleted or left. The refetch corrects a list response that began earlier. */
export function removeChat(queryClient, chatId) {
  queryClient.setQueryData(chatKeys.list, (chats) => chats?.filter(({ id }) => id !== chatId));
  refetchChats(queryClient);
}

/** Applies a new, edited or deleted message if it is the chat's next change, and otherwise catches up. */
export async function receiveMessage(queryClient, message) {
  updateChat(queryClient, message.chatId, (chat) => applyLastMessage(chat, message));

  const queryKey = chatKeys.getHistory(message.chatId);
  const history = queryClient.getQueryData(queryKey);
  if (history && message.revision === history.revision + 1) {
    queryClient.setQueryData(queryKey, applyChanges(history, [message]));
  } else if (!history || message.revision > history.revision) {
    await refetchAfterRunningFetch(queryClient, { queryKey });
  }
}
