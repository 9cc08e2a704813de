import { useMutation, useQueryClient } from '@tanstack/react-query';

import { usePagedQuery } from '../../../api';
import { assistantKeys, deleteMessages, fetchMessages, sendMessage } from '../api/assistantApi';
import { buildUserMessage, EMPTY_HISTORY, prependMessages, replaceAction } from '../lib/messagePages';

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

/** Takes `{id, text}`. A retry with the same `id` gets the same reply. */
export function useSendMessage() {
  const updateHistory = useUpdateHistory();
  return useMutation({
    mutationFn: sendMessage,
    onSuccess: (reply, request) =>
      updateHistory((history) => prependMessages(history, [reply, buildUserMessage(request)])),
  });
}

export function useDeleteMessages() {
  const updateHistory = useUpdateHistory();
  return useMutation({ mutationFn: deleteMessages, onSuccess: () => updateHistory(EMPTY_HISTORY) });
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
