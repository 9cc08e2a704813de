import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar, Screen, SearchField } from '../../../components';
import { useSearchText } from '../../../lib/useSearchText';
import { GroupedResults } from '../components/GroupedResults';
import { KindResults } from '../components/KindResults';
import { RecentSearches } from '../components/RecentSearches';

const KINDS = ['people', 'tasks', 'clients', 'contacts', 'projects', 'messages', 'wikiPages', 'files'];

/** Params: `query`, the optional text to start with. */
export function SearchScreen({ route }) {
  const { t } = useTranslation('search');
  const initialText = route.params?.query;
  const { searchText, fieldProps } = useSearchText(initialText);
  /** Null for all kinds. */
  const [kind, setKind] = useState(null);
  const kindOptions = [
    { value: null, label: t('all') },
    ...KINDS.map((value) => ({ value, label: t(`kinds.${value}`) })),
  ];

  function renderResults() {
    if (!searchText) {
      return <RecentSearches onSelect={fieldProps.onChangeText} />;
    }
    return kind ? (
      <KindResults key={kind} kind={kind} searchText={searchText} />
    ) : (
      <GroupedResults searchText={searchText} onShowAll={setKind} />
    );
  }

  const headerContent = (
    <>
      <SearchField
        {...fieldProps}
        autoFocus={!initialText}
        autoCapitalize="none"
        placeholder={t('placeholder')}
      />
      <ChipBar isOnSurface options={kindOptions} value={kind} onChange={setKind} />
    </>
  );

  return (
    <Screen title={t('title')} headerContent={headerContent}>
      {renderResults()}
    </Screen>
  );
}
