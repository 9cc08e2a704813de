import Archive from 'lucide-react-native/icons/archive';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Card,
  Button,
  CardList,
  ChipBar,
  Column,
  EmptyState,
  IconButton,
  NoMatchState,
  QueryView,
  Row,
  Screen,
  SearchField,
} from '../../../components';
import { useSearchText } from '../../../lib/useSearchText';
import { useRole } from '../../../store';
import { useTheme } from '../../../theme';
import { useClients } from '../hooks/useClients';
import { describeClient } from '../lib/describeClient';

function ClientCard({ client, onPress }) {
  const { colors } = useTheme();
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <Avatar name={client.name} size={44} />
        <Column fill gap={2}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {client.name}
          </AppText>
          <AppText variant="meta">{describeClient(client)}</AppText>
        </Column>
        <ChevronRight size={18} color={colors.control} />
      </Row>
    </Card>
  );
}

function NoClientsState({ searchText, isArchived, onCreate, onImport }) {
  const { t } = useTranslation('clients');
  if (searchText) {
    return <NoMatchState query={searchText} />;
  }
  if (isArchived) {
    return <EmptyState icon={Archive} title={t('emptyArchive.title')} message={t('emptyArchive.message')} />;
  }
  return (
    <EmptyState
      icon={Briefcase}
      title={t('empty.title')}
      message={onCreate ? t('empty.message') : t('empty.askAdmin')}
      actionLabel={t('empty.action')}
      onAction={onCreate}
    >
      {onImport && <Button variant="link" label={t('empty.import')} onPress={onImport} />}
    </EmptyState>
  );
}

export function ClientsScreen({ navigation }) {
  const { t } = useTranslation('clients');
  const { isAdmin } = useRole();
  const { searchText, fieldProps } = useSearchText();
  const [isArchived, setIsArchived] = useState(false);
  const query = useClients({ query: searchText, isArchived });
  const openForm = () => navigation.navigate('ClientForm');
  const filterOptions = [
    { value: false, label: t('filters.active') },
    { value: true, label: t('filters.archived') },
  ];

  return (
    <Screen
      isRoot
      title={t('title')}
      actions={isAdmin && <IconButton icon={Plus} label={t('newClient')} onPress={openForm} />}
      headerContent={
        <>
          <SearchField {...fieldProps} placeholder={t('searchPlaceholder')} />
          <ChipBar isOnSurface options={filterOptions} value={isArchived} onChange={setIsArchived} />
        </>
      }
    >
      <QueryView query={query}>
        {(clients) => (
          <CardList
            data={clients}
            query={query}
            renderItem={({ item }) => (
              <ClientCard
                client={item}
                onPress={() => navigation.navigate('Client', { clientId: item.id })}
              />
            )}
            emptyState={
              <NoClientsState
                onImport={isAdmin ? () => navigation.navigate('ClientImport') : undefined}
                searchText={searchText}
                isArchived={isArchived}
                onCreate={isAdmin && openForm}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
