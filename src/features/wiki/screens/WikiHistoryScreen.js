import { useTranslation } from 'react-i18next';

import { CardList, ListRow, MemberAvatar, Pill, QueryView, RowGroup, Screen } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useVersions } from '../hooks/wikiQueries';

const getVersionKey = (version) => String(version.number);

export function WikiHistoryScreen({ navigation, route }) {
  const { t } = useTranslation('wiki');
  const { formatDate, formatTime } = useFormat();
  const { pageId } = route.params;
  const query = useVersions(pageId);

  const renderVersion = ({ item: { number, authorId, authorName, createdAt }, index }) => (
    <RowGroup>
      <ListRow
        leading={<MemberAvatar memberId={authorId} size={36} />}
        title={t('history.version', { number })}
        subtitle={`${formatDate(createdAt)}, ${formatTime(createdAt)} · ${authorName}`}
        trailing={index === 0 ? <Pill tone="green" label={t('history.current')} /> : undefined}
        onPress={() => navigation.navigate('WikiVersion', { pageId, number })}
      />
    </RowGroup>
  );

  return (
    <Screen title={t('history.title')}>
      <QueryView query={query}>
        {(versions) => (
          <CardList data={versions} query={query} keyExtractor={getVersionKey} renderItem={renderVersion} />
        )}
      </QueryView>
    </Screen>
  );
}
