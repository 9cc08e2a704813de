import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  ConversationSkeleton,
  EmptyState,
  FeatureSlot,
  QueryView,
  Screen,
} from '../../../components';
import { ChatBoundary } from '../components/ChatBoundary';
import { Composer } from '../components/composer/Composer';
import { ConversationTitle } from '../components/ConversationTitle';
import { MessageActionsSheet } from '../components/messages/MessageActionsSheet';
import { MessageList } from '../components/messages/MessageList';
import { useOtherMembers } from '../hooks/useChats';
import { useHistory } from '../hooks/useHistory';
import { useOutboxEntries } from '../hooks/useOutbox';
import { useFirstUnreadId, useMarkRead } from '../hooks/useReadPosition';

function Messages({ chat, history, isCatchingUp, ...listProps }) {
  const { t } = useTranslation('chats');
  const outboxEntries = useOutboxEntries(chat.id);
  const firstUnreadId = useFirstUnreadId(chat, history, isCatchingUp);
  useMarkRead(chat, history.messages.at(-1));

  if (history.messages.length === 0 && outboxEntries.length === 0) {
    return (
      <EmptyState icon={MessageCircle} title={t('noMessages.title')} message={t(`noMessages.${chat.kind}`)} />
    );
  }
  return (
    <MessageList
      chat={chat}
      history={history}
      outboxEntries={outboxEntries}
      firstUnreadId={firstUnreadId}
      {...listProps}
    />
  );
}

function Conversation({ chat }) {
  const { t } = useTranslation('chats');
  const historyQuery = useHistory(chat.id);
  const composerRef = useRef(null);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [otherMember] = useOtherMembers(chat);
  const isClosed = chat.kind === 'personal' && otherMember?.active === false;
  const startReply = useCallback((message) => composerRef.current.startReply(message), []);
  const startEditing = (message) => composerRef.current.startEditing(message);
  // A closed chat has no composer.
  const onReply = isClosed ? undefined : startReply;
  const onEdit = isClosed ? undefined : startEditing;

  const footer = isClosed ? (
    <AppText color="muted" align="center">
      {t('errors:recipient_deactivated')}
    </AppText>
  ) : (
    <Composer ref={composerRef} chat={chat} />
  );

  return (
    <Screen
      title={<ConversationTitle chat={chat} />}
      actions={!isClosed && <FeatureSlot name="conversationActions" chat={chat} />}
      footer={footer}
    >
      <FeatureSlot name="conversationTop" chat={chat} />
      <Column fill>
        <QueryView query={historyQuery} skeleton={<ConversationSkeleton />}>
          {(history) => (
            <Messages
              chat={chat}
              history={history}
              isCatchingUp={historyQuery.isFetching}
              onOpenActions={setSelectedMessage}
              onReply={onReply}
            />
          )}
        </QueryView>
      </Column>
      {selectedMessage && (
        <MessageActionsSheet
          chat={chat}
          message={selectedMessage}
          onReply={onReply}
          onEdit={onEdit}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </Screen>
  );
}

export function ConversationScreen({ route }) {
  const { chatId } = route.params;
  return (
    <ChatBoundary key={chatId} chatId={chatId} skeleton={<ConversationSkeleton />}>
      {(chat) => <Conversation chat={chat} />}
    </ChatBoundary>
  );
}
