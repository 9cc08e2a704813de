import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';

import { Column, NoMatchState, QueryView, RowGroup, ScrollBody, SectionHeader } from '../../../components';
import { useSearchGroups } from '../hooks/searchQueries';
import { HitRow } from './HitRow';
import { ShortQueryHint } from './ShortQueryHint';

/** The first hits of every kind. `onShowAll(kind)` asks for the rest of one. */
export function GroupedResults({ searchText, onShowAll }) {
  const { t } = useTranslation('search');
  const query = useSearchGroups(searchText);

  const renderGroup = ({ kind, items, hasMore }) => (
    <Column key={kind} gap={6}>
      <SectionHeader
        title={t(`kinds.${kind}`)}
        actionLabel={hasMore ? t('showAll') : undefined}
        actionIcon={ArrowRight}
        onAction={() => onShowAll(kind)}
      />
      <RowGroup>
        {items.map((hit) => (
          <HitRow key={hit.id} kind={kind} hit={hit} searchText={searchText} />
        ))}
      </RowGroup>
    </Column>
  );

  return (
    <QueryView query={query}>
      {({ groups }) => (
        <ScrollBody keyboardDismissMode="on-drag" onRefresh={query.refetch}>
          <ShortQueryHint searchText={searchText} />
          {groups.length > 0 ? groups.map(renderGroup) : <NoMatchState query={searchText} />}
        </ScrollBody>
      )}
    </QueryView>
  );
}
