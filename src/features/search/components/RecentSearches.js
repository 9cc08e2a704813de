import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, RowGroup, ScrollBody, SectionHeader } from '../../../components';
import { useRecentSearches } from '../hooks/useRecentSearches';

export function RecentSearches({ onSelect }) {
  const { t } = useTranslation('search');
  const { searches, clearSearches } = useRecentSearches();

  if (searches.length === 0) {
    return (
      <ScrollBody keyboardDismissMode="on-drag">
        <EmptyState icon={Search} title={t('start.title')} message={t('start.message')} />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody keyboardDismissMode="on-drag">
      <SectionHeader
        title={t('recent')}
        actionLabel={t('clearRecent')}
        actionIcon={X}
        onAction={clearSearches}
      />
      <RowGroup>
        {searches.map((searchText) => (
          <ListRow key={searchText} icon={Clock} title={searchText} onPress={() => onSelect(searchText)} />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}
