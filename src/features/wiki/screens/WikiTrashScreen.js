import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { IconTile, Screen, TrashList } from '../../../components';
import { useRole } from '../../../store';
import { EmptyTrashButton } from '../../drives';
import { useEmptyTrash, usePageTrash, useRestorePage } from '../hooks/wikiQueries';

const renderIcon = () => <IconTile icon={FileText} tone="grey" />;

export function WikiTrashScreen() {
  const { t } = useTranslation('trash');
  const query = usePageTrash();
  const restorePage = useRestorePage();
  const emptyTrash = useEmptyTrash();
  const { isAdmin } = useRole();

  const emptyButton = isAdmin && query.data?.length > 0 && (
    <EmptyTrashButton name={t('wiki:title')} mutation={emptyTrash} />
  );
  return (
    <Screen title={`${t('title')} · ${t('wiki:title')}`} footer={emptyButton}>
      <TrashList query={query} restoreMutation={restorePage} renderIcon={renderIcon} />
    </Screen>
  );
}
