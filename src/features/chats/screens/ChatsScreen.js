import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyState,
  FloatingButton,
  IconButton,
  NoMatchState,
  QueryView,
  Screen,
  SearchField,
  Segments,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { createQueryMatcher } from '../../../lib/textSearch';
import { useIsOnline } from '../../../store';
import { ChatActionsSheet } from '../components/ChatActionsSheet';
import { ChatRow } from '../components/ChatRow';
import { NewChatSheet } from '../components/NewChatSheet';
import { useChats } from '../hooks/useChats';
import { usePrefetchHistories } from '../hooks/useHistory';
import { isChatHidden } from '../lib/chatState';

const FILTERS = ['all', 'personal', 'team', 'client'];

export function ChatsScreen() {
  const { t } = useTranslation('chats');
  const isOnline = useIsOnline();
  const chatsQuery = useChats();
  const [filter, setFilter] = useState('all');
  // Null while the search field is hidden.
  const [query, setQuery] = useState(null);
  const [isCreating, setIsCreating] = useState(false);
  const [selectedChat, setSelectedChat] = useState(null);
  usePrefetchHistories(chatsQuery.data);

  const isSearching = query !== null;
  const matchesQuery = createQueryMatcher(query ?? '');
  // A search also finds hidden chats.
  const chats = chatsQuery.data?.filter(
    (chat) => ['all', chat.kind].includes(filter) && (query ? matchesQuery(chat.title) : !isChatHidden(chat)),
  );
  const startChat = () => setIsCreating(true);

  const emptyState = query ? (
    <NoMatchState query={query} />
  ) : (
    <EmptyState
      icon={MessagesSquare}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
      actionLabel={t('newChat')}
      onAction={isOnline ? startChat : undefined}
    />
  );
  const filterOptions = FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }));

  return (
    <Screen
      isRoot
      title={t('title')}
      actions={
        <IconButton
          icon={isSearching ? X : Search}
          label={isSearching ? t('close') : t('search')}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      }
      headerContent={
        isSearching && (
          <SearchField autoFocus value={query} onChangeText={setQuery} placeholder={t('findChat')} />
        )
      }
      floatingButton={
        chats?.length > 0 &&
        isOnline && <FloatingButton icon={Plus} label={t('newChat')} onPress={startChat} />
      }
    >
      <QueryView
        query={chatsQuery}
        skeleton={
          <SkeletonList>
            <Skeleton height={44} radius={14} />
          </SkeletonList>
        }
      >
        {() => (
          <CardList
            data={chats}
            query={chatsQuery}
            header={<Segments options={filterOptions} value={filter} onChange={setFilter} />}
            emptyState={emptyState}
            renderItem={({ item }) => <ChatRow chat={item} onOpenActions={setSelectedChat} />}
          />
        )}
      </QueryView>
      {isCreating && <NewChatSheet onClose={() => setIsCreating(false)} />}
      {selectedChat && <ChatActionsSheet chat={selectedChat} onClose={() => setSelectedChat(null)} />}
    </Screen>
  );
}
