import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ListRow,
  ListSheet,
  NoMatchState,
  SearchField,
  SectionHeader,
  useMemberOptions,
} from '../../../components';
import { createQueryMatcher } from '../../../lib/textSearch';
import { useMembership } from '../../../store';
import { useOpenPersonalChat } from '../hooks/useChatMutations';
import { GROUP_TILES } from './ChatAvatar';

export function NewChatSheet({ onClose }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const { memberId } = useMembership();
  const openPersonalChat = useOpenPersonalChat();
  const [query, setQuery] = useState('');
  const matchesQuery = createQueryMatcher(query);
  const colleagues = useMemberOptions().filter(
    ({ value, label, subtitle }) => value !== memberId && matchesQuery(`${label} ${subtitle ?? ''}`),
  );

  const groupRows = (
    <>
      {Object.entries(GROUP_TILES).map(([kind, tile]) => (
        <ListRow
          key={kind}
          {...tile}
          title={t(`form.${kind}.title`)}
          subtitle={t(`form.${kind}.summary`)}
          onPress={() => {
            onClose();
            navigation.navigate('ChatForm', { kind });
          }}
        />
      ))}
      {colleagues.length > 0 && <SectionHeader variant="overline" title={t('colleagues')} />}
    </>
  );

  return (
    <ListSheet
      title={t('newChat')}
      onClose={onClose}
      header={<SearchField value={query} onChangeText={setQuery} placeholder={t('findColleague')} />}
      ListHeaderComponent={query === '' ? groupRows : null}
      ListEmptyComponent={query === '' ? null : <NoMatchState query={query} />}
      data={colleagues}
      keyExtractor={(option) => option.value}
      renderItem={({ item }) => (
        <ListRow
          leading={item.leading}
          title={item.label}
          subtitle={item.subtitle}
          trailing={item.accessory}
          onPress={() => {
            onClose();
            openPersonalChat(item.value);
          }}
        />
      )}
    />
  );
}
