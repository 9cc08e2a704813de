import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { IconTile, Screen, TrashList } from '../../../components';
import { usePageTrash, useRestorePage } from '../hooks/wikiQueries';

const renderIcon = () => <IconTile icon={FileText} tone="grey" />;

export function WikiTrashScreen() {
  const { t } = useTranslation('trash');
  const query = usePageTrash();
  const restorePage = useRestorePage();
  return (
    <Screen title={t('title')}>
      <TrashList query={query} restoreMutation={restorePage} renderIcon={renderIcon} />
    </Screen>
  );
}
