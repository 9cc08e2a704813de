import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, OptionSheet, showErrorToast, showToast } from '../../../components';
import { usePageTree, useUpdatePage } from '../hooks/wikiQueries';
import { listMoveTargets } from '../lib/pageTree';
import { getIndent } from './PageTreeRow';

export function MovePageSheet({ page, onClose }) {
  const { t } = useTranslation('wiki');
  const { data: pages = [] } = usePageTree();
  const updatePage = useUpdatePage();

  const options = [
    { value: null, label: t('move.topLevel'), leading: <IconTile icon={BookOpen} tone="amber" size={28} /> },
    ...listMoveTargets(pages, page.id).map((row) => ({
      value: row.id,
      label: row.title,
      leading: (
        <View style={{ marginLeft: getIndent(row.depth + 1) }}>
          <IconTile icon={FileText} tone="grey" size={28} />
        </View>
      ),
    })),
  ];

  function movePage(parentId) {
    const { label } = options.find((option) => option.value === parentId);
    updatePage
      .mutateAsync({ pageId: page.id, updatedAt: page.updatedAt, parentId })
      .then(() => showToast(t('movedTo', { name: label })), showErrorToast);
  }

  return (
    <OptionSheet
      title={t('moveTitle', { name: page.title })}
      options={options}
      value={page.parentId}
      onChange={movePage}
      onClose={onClose}
    />
  );
}
