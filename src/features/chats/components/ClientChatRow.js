import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { CountBadge, ListRow, RowGroup } from '../../../components';
import { useChats } from '../hooks/useChats';
import { ChatPreview } from './ChatPreview';

/** Opens the client's chat, or the form that starts it if the member is in none. */
export function ClientChatRow({ clientId }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const chat = useChats().data?.find((candidate) => candidate.clientId === clientId);

  const rowProps = chat
    ? {
        title: t('chat'),
        subtitle: <ChatPreview chat={chat} />,
        trailing:
          chat.unreadCount > 0 ? <CountBadge count={chat.unreadCount} color="brandFill" /> : undefined,
        onPress: () => navigation.navigate('Conversation', { chatId: chat.id }),
      }
    : {
        title: t('startChat'),
        subtitle: t('form.client.summary'),
        onPress: () => navigation.navigate('ChatForm', { kind: 'client', clientId }),
      };

  return (
    <RowGroup>
      <ListRow icon={MessageCircle} tone="brand" {...rowProps} />
    </RowGroup>
  );
}
