import { QueryClient, QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';

import { buildChat, buildMessage, buildMessages, CHAT_ID } from '../../../../test/support/chatFactories';
import { receiveMessage } from './cacheUpdates';
import { fetchChats } from './chatsApi';
import { fetchMessagePage } from './messagesApi';
import { buildHistoryQuery, chatListQuery } from './queries';
import { chatKeys } from './queryKeys';

jest.mock('./chatsApi');
jest.mock('./messagesApi');

let serverMessages;
let queryClient;

/** Pages `serverMessages` as GET /chats/:id/messages does, with smaller catch-up pages. */
async function answerPageRequest(_chatId, { after, cursor, limit }) {
  if (!after) {
    return {
      items: serverMessages.slice(-limit),
      nextCursor: serverMessages.length > limit ? 'older' : null,
    };
  }
  const anchor = serverMessages.find((message) => message.id === after);
  const changes = serverMessages
    .filter((message) => message.revision > (cursor ?? anchor.sequence))
    .sort((first, second) => first.revision - second.revision);
  const items = changes.slice(0, 50);
  return { items, nextCursor: changes.length > items.length ? items.at(-1).revision : null };
}

/** Starts the first fetch, as an opening conversation does, and returns its promise. */
function openConversation(messages) {
  serverMessages = messages;
  fetchMessagePage.mockReset().mockImplementation(answerPageRequest);
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(chatKeys.list, [buildChat()]);
  const observer = new QueryObserver(queryClient, buildHistoryQuery(CHAT_ID));
  observer.subscribe(() => {});
  return observer.refetch({ cancelRefetch: false });
}

const getHeldMessages = () => queryClient.getQueryData(chatKeys.getHistory(CHAT_ID)).messages;

test('the next message is applied without a request', async () => {
  await openConversation(buildMessages(1, 10));
  fetchMessagePage.mockClear();

  await receiveMessage(queryClient, buildMessage(11));

  expect(getHeldMessages()).toEqual(buildMessages(1, 11));
  expect(fetchMessagePage).not.toHaveBeenCalled();
});

test('a phone that holds message 10 and gets 131 first ends with all of them, once, in order', async () => {
  await openConversation(buildMessages(1, 10));
  serverMessages = buildMessages(1, 131);

  await receiveMessage(queryClient, buildMessage(131));

  expect(getHeldMessages()).toEqual(buildMessages(1, 131));
});

test('a missed edit is fetched when the next message shows the gap', async () => {
  await openConversation(buildMessages(1, 2));
  serverMessages = [buildMessage(1, { revision: 3, text: 'Edited' }), buildMessage(2), buildMessage(4)];

  await receiveMessage(queryClient, buildMessage(4));

  expect(getHeldMessages()).toEqual(serverMessages);
});

test('a message that arrives during the first fetch is not lost', async () => {
  openConversation(buildMessages(1, 2));
  serverMessages = buildMessages(1, 3);

  await receiveMessage(queryClient, buildMessage(3));

  expect(getHeldMessages()).toEqual(buildMessages(1, 3));
});

test('after a very long absence the newest page replaces the history', async () => {
  await openConversation(buildMessages(1, 10));
  serverMessages = buildMessages(1, 2000);

  await receiveMessage(queryClient, buildMessage(2000));

  expect(getHeldMessages()).toEqual(buildMessages(1951, 2000));
});

test('lost, repeated and reordered events still give every message once, in order', async () => {
  const arbitrarySequences = fc.array(fc.integer({ min: 2, max: 20 }), { minLength: 1 });

  const property = fc.asyncProperty(arbitrarySequences, async (sequences) => {
    await openConversation(buildMessages(1, 1));
    const receipts = sequences.map((sequence) => {
      serverMessages = buildMessages(1, Math.max(sequence, serverMessages.length));
      return receiveMessage(queryClient, buildMessage(sequence));
    });
    await Promise.all(receipts);
    expect(getHeldMessages()).toEqual(serverMessages);
  });

  await fc.assert(property, { seed: 1 });
});

test('the messages of a chat that is no longer in the list leave the cache', async () => {
  await openConversation(buildMessages(1, 2));
  queryClient.setQueryData(chatKeys.getHistory('other-chat'), { messages: [] });
  fetchChats.mockResolvedValue([buildChat({ id: 'other-chat' })]);

  await queryClient.fetchQuery(chatListQuery);

  const histories = queryClient.getQueriesData({ queryKey: chatKeys.histories });
  expect(histories.map(([queryKey]) => queryKey)).toEqual([chatKeys.getHistory('other-chat')]);
});
