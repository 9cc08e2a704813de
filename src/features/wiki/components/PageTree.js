import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState } from '../../../components';
import { useMemberValue } from '../../../store';
import { useDraftIds } from '../hooks/useDraft';
import { flattenTree } from '../lib/pageTree';
import { DraftNotice } from './DraftNotice';
import { PageActions } from './PageActions';
import { PageTreeRow } from './PageTreeRow';

const NO_IDS = [];

export function PageTree({ pages, query }) {
  const { t } = useTranslation('wiki');
  const navigation = useNavigation();
  // The draft of an existing page shows on that page.
  const draftIds = useDraftIds().filter((draftId) => !pages.some((page) => page.id === draftId));
  const [expandedIds, setExpandedIds] = useMemberValue('wikiExpandedPageIds', NO_IDS);
  const [selectedPageId, setSelectedPageId] = useState(null);
  const selectedPage = pages.find((page) => page.id === selectedPageId);
  const rows = useMemo(() => {
    const expandedIdSet = new Set(expandedIds);
    return flattenTree(pages, (pageId) => expandedIdSet.has(pageId));
  }, [pages, expandedIds]);

  function toggleRow({ id, isExpanded }) {
    setExpandedIds(isExpanded ? expandedIds.filter((pageId) => pageId !== id) : [...expandedIds, id]);
  }

  const renderRow = ({ item: row, index }) => (
    <PageTreeRow
      row={row}
      isFirst={index === 0}
      isLast={index === rows.length - 1}
      onOpen={() => navigation.navigate('WikiPage', { pageId: row.id })}
      onToggle={() => toggleRow(row)}
      onShowActions={() => setSelectedPageId(row.id)}
    />
  );

  return (
    <>
      <CardList
        data={rows}
        query={query}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        header={
          draftIds.length > 0 && draftIds.map((draftId) => <DraftNotice key={draftId} pageId={draftId} />)
        }
        emptyState={
          <EmptyState
            icon={BookOpen}
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('newPage')}
            onAction={() => navigation.navigate('WikiEditor')}
          />
        }
      />
      {selectedPage && <PageActions page={selectedPage} onClose={() => setSelectedPageId(null)} />}
    </>
  );
}
