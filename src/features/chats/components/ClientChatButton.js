import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useChats } from '../hooks/useChats';

/** Opens the client's chat, or the form that starts it if the member is in none. */
export function ClientChatButton({ clientId }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const chat = useChats().data?.find((candidate) => candidate.clientId === clientId);

  function openChat() {
    if (chat) {
      navigation.navigate('Conversation', { chatId: chat.id });
    } else {
      navigation.navigate('ChatForm', { kind: 'client', clientId });
    }
  }

  return <Button variant="soft" icon={MessageCircle} label={t('chat')} onPress={openChat} />;
}
