import { Column, ConversationSkeleton, QueryView, Screen } from '../../../components';
import { useIsOnline } from '../../../store';
import { AssistantTitle } from '../components/AssistantTitle';
import { ClearHistoryButton } from '../components/ClearHistoryButton';
import { Composer } from '../components/Composer';
import { Introduction } from '../components/Introduction';
import { MessageList } from '../components/MessageList';
import { PendingRequest } from '../components/PendingRequest';
import { Suggestions } from '../components/Suggestions';
import { useMessages, useRequest } from '../hooks/useConversation';

export function AssistantScreen() {
  const isOnline = useIsOnline();
  const query = useMessages();
  const request = useRequest();
  const isDisabled = !isOnline || request.isPending || query.data === undefined;
  const { sendText } = request;

  function loadOlderMessages() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  function renderConversation(messages) {
    const pendingId = request.message?.id;
    const isUnanswered = Boolean(pendingId) && !messages.some(({ id }) => id === pendingId);
    if (messages.length === 0 && !isUnanswered) {
      return <Introduction disabled={isDisabled} onSend={sendText} />;
    }
    const footer = isUnanswered ? (
      <PendingRequest request={request} />
    ) : (
      <Suggestions lastMessage={messages[0]} disabled={isDisabled} onSend={sendText} />
    );
    return (
      <MessageList
        messages={messages}
        pendingId={pendingId}
        footer={footer}
        onEndReached={loadOlderMessages}
      />
    );
  }

  return (
    <Screen
      title={<AssistantTitle />}
      actions={query.data?.length > 0 && <ClearHistoryButton disabled={isDisabled} />}
      footer={<Composer disabled={isDisabled} onSend={sendText} />}
    >
      <Column fill>
        <QueryView query={query} skeleton={<ConversationSkeleton />}>
          {renderConversation}
        </QueryView>
      </Column>
    </Screen>
  );
}
