// The two cached shapes: the chat list, and one `History` per chat.
import { mergeFetchedChat } from '../lib/chatState';
import { applyChanges, createHistory, PAGE_SIZE } from '../lib/history';
import { fetchChats } from './chatsApi';
import { fetchMessagePage } from './messagesApi';
import { chatKeys } from './queryKeys';

const CATCH_UP_PAGE_SIZE = 200;
const MAX_CATCH_UP_PAGE_COUNT = 5;

/** The cache is stored on the phone, which must not keep a chat that was deleted or left. */
function removeOrphanedHistories(queryClient, chats) {
  const chatIds = new Set(chats.map((chat) => chat.id));
  queryClient.removeQueries({
    queryKey: chatKeys.histories,
    predicate: ({ queryKey }) => !chatIds.has(queryKey.at(-1)),
  });
}

export const chatListQuery = {
  queryKey: chatKeys.list,
  async queryFn({ client }) {
    const fetchedChats = await fetchChats();
    removeOrphanedHistories(client, fetchedChats);
    const cachedChats = new Map(client.getQueryData(chatKeys.list)?.map((chat) => [chat.id, chat]));
    return fetchedChats.map((chat) => mergeFetchedChat(cachedChats.get(chat.id), chat));
  },
};

/** Returns what was sent, edited or deleted after `anchor`, or null if starting afresh is quicker. */
async function fetchChanges(anchor) {
  const changes = [];
  let cursor;
  for (let pageIndex = 0; pageIndex < MAX_CATCH_UP_PAGE_COUNT; pageIndex += 1) {
    const page = await fetchMessagePage(anchor.chatId, {
      after: anchor.id,
      cursor,
      limit: CATCH_UP_PAGE_SIZE,
    });
    changes.push(...page.items);
    cursor = page.nextCursor;
    if (!cursor) {
      return changes;
    }
  }
  return null;
}

/** The first fetch loads the newest page. Every later one catches up from the last message held. */
export function buildHistoryQuery(chatId) {
  return {
    queryKey: chatKeys.getHistory(chatId),
    staleTime: 0,
    // It compares by index, so an older page would replace, and re-render, every message after it.
    structuralSharing: false,
    async queryFn({ client, queryKey }) {
      const anchor = client.getQueryData(queryKey)?.messages.at(-1);
      const changes = anchor && (await fetchChanges(anchor));
      // The cache is read again, because live messages and older pages arrive during the request.
      return changes
        ? applyChanges(client.getQueryData(queryKey), changes)
        : createHistory(await fetchMessagePage(chatId, { limit: PAGE_SIZE }));
    },
  };
}
