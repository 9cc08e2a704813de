import EyeOff from 'lucide-react-native/icons/eye-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast, useConfirm } from '../../../components';
import { useIsOnline, useMembership } from '../../../store';
import { useDeleteChat, useLeaveChat, useSetChatHidden } from './useChatMutations';

/** Returns the `ActionSheet` actions that take `chat` off the member's list. `onRemoved` follows a success. */
export function useChatRemovalActions({ id: chatId, kind, title, canDelete }, onRemoved) {
  const { t } = useTranslation('chats');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { memberId } = useMembership();
  const hiding = useSetChatHidden();
  const leaving = useLeaveChat();
  const deletion = useDeleteChat();

  async function hideChat() {
    await hiding.mutateAsync({ chatId, isHidden: true });
    const restoreChat = () => hiding.mutateAsync({ chatId, isHidden: false }).catch(showErrorToast);
    showToast(t('hidden'), { action: { label: t('undo'), onPress: restoreChat } });
    onRemoved?.();
  }

  async function leaveChat() {
    const prompt = { title: t('leavePrompt.title', { title }), message: t('leavePrompt.message') };
    if (await confirm({ ...prompt, confirmLabel: t('leavePrompt.confirm') })) {
      await leaving.mutateAsync({ chatId, memberId });
      onRemoved?.();
    }
  }

  async function deleteChat() {
    const prompt = { title: t('deleteChatPrompt.title', { title }), message: t('deleteChatPrompt.message') };
    if (await confirm({ ...prompt, confirmLabel: t('delete') })) {
      await deletion.mutateAsync({ chatId });
      onRemoved?.();
    }
  }

  const actions = [
    kind === 'personal'
      ? { icon: EyeOff, label: t('hide'), hint: t('hideHint'), run: hideChat }
      : { icon: LogOut, label: t('leave'), isDestructive: true, run: leaveChat },
    canDelete && { icon: Trash, label: t('deleteChat'), isDestructive: true, run: deleteChat },
  ];
  return actions.filter(Boolean).map(({ run, ...action }) => ({
    ...action,
    disabled: !isOnline,
    onPress: () => run().catch(showErrorToast),
  }));
}
