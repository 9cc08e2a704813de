import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '../../../api';
import { showErrorToast } from '../../../components';
import { receiveMessage, removeChat, storeChat } from '../api/cacheUpdates';
import {
  addChatMembers,
  createChat,
  deleteChat,
  removeChatMember,
  renameChat,
  setChatHidden,
  setChatMuted,
} from '../api/chatsApi';
import { deleteMessage, editMessage } from '../api/messagesApi';
import { chatKeys } from '../api/queryKeys';
import { useChats } from './useChats';

function useChatWrite(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (chat) => storeChat(queryClient, chat) });
}

function useChatRemoval(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (_data, { chatId }) => removeChat(queryClient, chatId) });
}

function useMessageWrite(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (message) => receiveMessage(queryClient, message),
    onError: showErrorToast,
  });
}

export const useCreateChat = () => useChatWrite(createChat);
export const useRenameChat = () => useChatWrite(renameChat);
export const useSetChatMuted = () => useChatWrite(setChatMuted);
export const useSetChatHidden = () => useChatWrite(setChatHidden);
export const useDeleteChat = () => useChatRemoval(deleteChat);
export const useLeaveChat = () => useChatRemoval(removeChatMember);
export const useAddChatMembers = () => useChatWrite(addChatMembers);
export const useRemoveChatMember = () => useApiMutation(removeChatMember, [chatKeys.list]);
export const useEditMessage = () => useMessageWrite(editMessage);
export const useDeleteMessage = () => useMessageWrite(deleteMessage);

/** Returns `openPersonalChat(memberId)`, which creates the chat first if the two have none. */
export function useOpenPersonalChat() {
  const navigation = useNavigation();
  const { data: chats = [] } = useChats();
  const creation = useCreateChat();

  return async function openPersonalChat(memberId) {
    try {
      const chat =
        chats.find(({ kind, memberIds }) => kind === 'personal' && memberIds.includes(memberId)) ??
        (await creation.mutateAsync({ kind: 'personal', memberIds: [memberId] }));
      navigation.navigate('Conversation', { chatId: chat.id });
    } catch (error) {
      showErrorToast(error);
    }
  };
}
