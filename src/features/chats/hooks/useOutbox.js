import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { serializeRuns } from '../../../lib/serializeRuns';
import { useSocket, useSocketEvent } from '../../../runtime';
import { useIsOnline, useMembership, useMemberValue } from '../../../store';
import { receiveMessage } from '../api/cacheUpdates';
import { sendMessage } from '../api/messagesApi';
import { failEntry, OUTBOX_KEY, removeEntry, retryEntries, selectNextEntry } from '../lib/outbox';

const NO_ENTRIES = [];

export function useOutboxEntries(chatId) {
  const [entries] = useMemberValue(OUTBOX_KEY, NO_ENTRIES);
  return useMemo(() => entries.filter((entry) => entry.chatId === chatId), [chatId, entries]);
}

/** Sends one entry at a time, so that a failure can never let a later message overtake an earlier one. */
async function drainOutbox({ store, queryClient, socket, memberId }) {
  let entry;
  while ((entry = selectNextEntry(store.getState(), memberId))) {
    const { id, chatId, text, mentionIds, replyTo, file } = entry;
    try {
      const data = { id, text, mentionIds, replyToId: replyTo?.id, fileKey: file?.fileKey };
      await receiveMessage(queryClient, await sendMessage(socket, chatId, data));
      store.dispatch(removeEntry(entry));
    } catch (error) {
      store.dispatch(failEntry(entry, error));
    }
  }
}

/** Sends the outbox for as long as the workspace is open, and retries it when the connection returns. */
export function useOutboxSender() {
  const store = useStore();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const socket = useSocket();
  const isOnline = useIsOnline();
  const { memberId } = useMembership();
  const nextEntry = useSelector((state) => selectNextEntry(state, memberId));
  const sendEntries = useMemo(
    () => serializeRuns(() => drainOutbox({ store, queryClient, socket, memberId })),
    [memberId, queryClient, socket, store],
  );

  useEffect(() => {
    if (nextEntry) {
      sendEntries();
    }
  }, [nextEntry, sendEntries]);

  useEffect(() => {
    if (isOnline) {
      dispatch(retryEntries(memberId));
    }
  }, [dispatch, isOnline, memberId]);
  useSocketEvent('connect', () => dispatch(retryEntries(memberId)));
}
