import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { ActionSheet, showErrorToast } from '../../../components';
import { useIsOnline } from '../../../store';
import { useSetChatMuted } from '../hooks/useChatMutations';
import { useChatRemovalActions } from '../hooks/useChatRemovalActions';

export function ChatActionsSheet({ chat, onClose }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const muting = useSetChatMuted();
  const removalActions = useChatRemovalActions(chat);

  const actions = [
    {
      icon: Info,
      label: t('details'),
      onPress: () => navigation.navigate('ChatDetails', { chatId: chat.id }),
    },
    {
      icon: chat.isMuted ? Bell : BellOff,
      label: chat.isMuted ? t('unmute') : t('mute'),
      disabled: !isOnline,
      onPress: () => muting.mutateAsync({ chatId: chat.id, isMuted: !chat.isMuted }).catch(showErrorToast),
    },
    ...removalActions,
  ];
  return <ActionSheet title={chat.title} actions={actions} onClose={onClose} />;
}
