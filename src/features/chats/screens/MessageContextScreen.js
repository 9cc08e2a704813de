import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { Button, ConversationSkeleton, QueryView, Screen } from '../../../components';
import { ChatBoundary } from '../components/ChatBoundary';
import { ConversationTitle } from '../components/ConversationTitle';
import { ContextList } from '../components/messages/ContextList';
import { useMessageContext } from '../hooks/useHistory';

function MessageContext({ chat, messageId }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const query = useMessageContext(chat.id, messageId);
  const openChat = () => navigation.navigate('Conversation', { chatId: chat.id });

  return (
    <Screen
      title={<ConversationTitle chat={chat} />}
      footer={<Button variant="soft" icon={MessagesSquare} label={t('openChat')} onPress={openChat} />}
    >
      <QueryView query={query} skeleton={<ConversationSkeleton />}>
        {({ items }) => (
          <ContextList chat={chat} messages={items} messageId={messageId} onOpenActions={openChat} />
        )}
      </QueryView>
    </Screen>
  );
}

/** One message between its neighbours, at any depth of the history. Params: `chatId`, `messageId`. */
export function MessageContextScreen({ route }) {
  const { chatId, messageId } = route.params;
  return (
    <ChatBoundary key={messageId} chatId={chatId} skeleton={<ConversationSkeleton />}>
      {(chat) => <MessageContext chat={chat} messageId={messageId} />}
    </ChatBoundary>
  );
}
