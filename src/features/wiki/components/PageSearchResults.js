import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';

import { CardList, ListRow, NoMatchState, QueryView, RowGroup } from '../../../components';
import { usePageSearch } from '../hooks/wikiQueries';

export function PageSearchResults({ searchText }) {
  const navigation = useNavigation();
  const query = usePageSearch(searchText);

  const renderPage = ({ item: page }) => (
    <RowGroup>
      <ListRow
        icon={FileText}
        tone="amber"
        title={page.title}
        subtitle={page.excerpt}
        onPress={() => navigation.navigate('WikiPage', { pageId: page.id })}
      />
    </RowGroup>
  );

  return (
    <QueryView query={query}>
      {(pages) => (
        <CardList
          data={pages}
          query={query}
          renderItem={renderPage}
          emptyState={<NoMatchState query={searchText} />}
        />
      )}
    </QueryView>
  );
}
