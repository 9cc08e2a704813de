import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ActionSheet, showToast, useConfirm } from '../../../../components';
import { useIsOnline } from '../../../../store';
import { useDeleteMessage } from '../../hooks/useChatMutations';
import { useMessagePreview } from '../../hooks/useMessagePreview';
import { convertToTaskFields } from '../../lib/messageText';
import { removeEntry, retryEntry } from '../../lib/outbox';

const PREVIEW_LENGTH = 90;

const shortenText = (text) =>
  text.length > PREVIEW_LENGTH ? `${Array.from(text).slice(0, PREVIEW_LENGTH).join('')}…` : text;

export function MessageActionsSheet({ chat, message, onReply, onEdit, onClose }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deletion = useDeleteMessage();
  const preview = shortenText(useMessagePreview()(message));
  const isStored = message.sequence !== undefined;
  const hasFailed = Boolean(message.errorCode);
  const hasText = message.text !== '';

  async function copyText() {
    await Clipboard.setStringAsync(message.text);
    showToast(t('copied'));
  }

  function createTask() {
    const initialValues = { ...convertToTaskFields(message.text), clientId: chat.clientId };
    navigation.navigate('TaskForm', { initialValues });
  }

  async function deleteMessage() {
    const explanation = t(isStored ? 'deletePrompt.stored' : 'deletePrompt.unsent', { preview });
    if (
      !(await confirm({ title: t('deletePrompt.title'), message: explanation, confirmLabel: t('delete') }))
    ) {
      return;
    }
    if (isStored) {
      deletion.mutate(message);
    } else {
      dispatch(removeEntry(message));
    }
  }

  const actions = [
    hasFailed && { icon: RotateCw, label: t('sendAgain'), onPress: () => dispatch(retryEntry(message)) },
    isStored && onReply && { icon: Reply, label: t('reply'), onPress: () => onReply(message) },
    hasText && { icon: Copy, label: t('copy'), onPress: copyText },
    hasText && { icon: ListPlus, label: t('createTask'), onPress: createTask },
    message.canEdit &&
      onEdit && {
        icon: Pencil,
        label: t('edit'),
        disabled: !isOnline,
        onPress: () => onEdit(message),
      },
    (message.canDelete || hasFailed) && {
      icon: Trash,
      label: t('delete'),
      isDestructive: true,
      disabled: isStored && !isOnline,
      onPress: deleteMessage,
    },
  ];
  return <ActionSheet title={t('message')} subtitle={preview} actions={actions} onClose={onClose} />;
}
