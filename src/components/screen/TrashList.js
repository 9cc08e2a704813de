import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { i18n } from '../../i18n';
import { useFormat } from '../../i18n/useFormat';
import { useIsOnline } from '../../store';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { EmptyState } from '../states/EmptyState';
import { QueryView } from '../states/QueryView';
import { showErrorToast, showToast } from '../toast';
import { CardList } from './CardList';

/** Lists the trash entries of `query`. `restoreMutation` takes an id; `renderIcon` takes an entry. */
export function TrashList({ query, restoreMutation, renderIcon }) {
  const { t } = useTranslation('trash');
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();

  function restoreEntry({ id, name }) {
    restoreMutation.mutateAsync(id).then(() => showToast(t('restored', { name })), showErrorToast);
  }

  const renderEntry = ({ item: entry }) => (
    <RowGroup>
      <ListRow
        leading={renderIcon(entry)}
        title={entry.name}
        subtitle={t('entryDetails', { name: entry.deleterName, date: formatDate(entry.expiresAt) })}
        trailing={
          <IconButton
            icon={Undo2}
            tone="brand"
            label={t('restore', { name: entry.name })}
            disabled={!isOnline || restoreMutation.isPending}
            onPress={() => restoreEntry(entry)}
          />
        }
      />
    </RowGroup>
  );

  return (
    <QueryView query={query}>
      {(entries) => (
        <CardList
          data={entries}
          query={query}
          renderItem={renderEntry}
          header={entries.length > 0 && <AppText color="muted">{t('retention')}</AppText>}
          emptyState={<EmptyState icon={Trash} title={t('empty')} message={t('retention')} />}
        />
      )}
    </QueryView>
  );
}

/** Confirms that `name` was moved to the trash. Undo calls `restoreRecord`. */
export function showTrashedToast(name, restoreRecord) {
  showToast(i18n.t('trash:trashed', { name }), {
    action: { label: i18n.t('undo'), onPress: () => restoreRecord().catch(showErrorToast) },
  });
}
