import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { usePagedQuery } from '../../../api';
import { useMemberValue } from '../../../store';
import { assistantKeys, deleteMessages, fetchMessages, sendMessage } from '../api/assistantApi';
import { buildUserMessage, EMPTY_HISTORY, prependMessages, replaceAction } from '../lib/messagePages';

const UNANSWERED_MESSAGE_KEY = 'assistantUnansweredMessage';

function useUpdateHistory() {
  const queryClient = useQueryClient();
  return async (update) => {
    // A fetch that began earlier would overwrite the update with older data.
    await queryClient.cancelQueries({ queryKey: assistantKeys.messages });
    queryClient.setQueryData(assistantKeys.messages, update);
  };
}

export function useMessages() {
  return usePagedQuery({ queryKey: assistantKeys.messages, fetchPage: fetchMessages });
}

/**
 * Sends the member's messages. `message` is the `{id, text}` that has no reply yet. It is stored, so that a
 * failed one outlives the screen, and a retry with its `id` gets the same reply.
 */
export function useRequest() {
  const updateHistory = useUpdateHistory();
  const [message, setMessage] = useMemberValue(UNANSWERED_MESSAGE_KEY);
  const isPending = useIsMutating({ mutationKey: assistantKeys.messages }) > 0;
  const { mutate, error } = useMutation({
    mutationKey: assistantKeys.messages,
    mutationFn: sendMessage,
    async onSuccess(reply, sentMessage) {
      await updateHistory((history) => prependMessages(history, [reply, buildUserMessage(sentMessage)]));
      setMessage(undefined);
    },
  });

  function sendText(text) {
    const newMessage = { id: randomUUID(), text };
    mutate(newMessage);
    setMessage(newMessage);
  }

  return {
    message,
    isPending,
    error,
    sendText,
    retryMessage: () => mutate(message),
    discardMessage: () => setMessage(undefined),
  };
}

export function useDeleteMessages() {
  const updateHistory = useUpdateHistory();
  const [, setUnansweredMessage] = useMemberValue(UNANSWERED_MESSAGE_KEY);
  return useMutation({
    mutationFn: deleteMessages,
    onSuccess() {
      setUnansweredMessage(undefined);
      return updateHistory(EMPTY_HISTORY);
    },
  });
}

/** `sendDecision` is `confirmAction` or `dismissAction`. */
export function useActionDecision(sendDecision) {
  const queryClient = useQueryClient();
  const updateHistory = useUpdateHistory();
  return useMutation({
    mutationFn: sendDecision,
    onSuccess: (action) => updateHistory((history) => replaceAction(history, action)),
    // The action may have been decided on another device.
    onError: () => {
      queryClient.invalidateQueries({ queryKey: assistantKeys.messages });
    },
  });
}
