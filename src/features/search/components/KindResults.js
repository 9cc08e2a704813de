import { CardList, NoMatchState, QueryView, RowGroup } from '../../../components';
import { useSearchHits } from '../hooks/searchQueries';
import { HitRow } from './HitRow';
import { ShortQueryHint } from './ShortQueryHint';

export function KindResults({ kind, searchText }) {
  const query = useSearchHits(kind, searchText);

  const renderHit = ({ item: hit }) => (
    <RowGroup>
      <HitRow kind={kind} hit={hit} searchText={searchText} />
    </RowGroup>
  );

  return (
    <QueryView query={query}>
      {(hits) => (
        <CardList
          data={hits}
          query={query}
          renderItem={renderHit}
          header={kind === 'messages' && <ShortQueryHint searchText={searchText} />}
          emptyState={<NoMatchState query={searchText} />}
        />
      )}
    </QueryView>
  );
}
