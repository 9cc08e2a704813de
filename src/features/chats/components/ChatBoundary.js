import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, Screen } from '../../../components';
import { useChatQuery } from '../hooks/useChats';

/** Renders the screen `children(chat)`, or a screen that says why the chat is not there. */
export function ChatBoundary({ chatId, skeleton, children }) {
  const { t } = useTranslation('chats');
  const { data: chat, error, isFetching, refetch } = useChatQuery(chatId);
  if (chat) {
    return children(chat);
  }

  let content = skeleton;
  if (error) {
    content = <ErrorState error={error} onRetry={refetch} />;
  } else if (chat === null && !isFetching) {
    content = (
      <EmptyState icon={MessagesSquare} title={t('unavailable.title')} message={t('unavailable.message')} />
    );
  }
  return <Screen title={t('chat')}>{content}</Screen>;
}
