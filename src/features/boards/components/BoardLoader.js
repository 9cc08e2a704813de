import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { DirectoryLoader } from '../../tasks';

/** Renders `children(board)`, or a screen called `title` that says why there is no board. */
export function BoardLoader({ boardId, title, children }) {
  const { t } = useTranslation('boards');
  const board = useDirectoryRecord('boards', boardId);
  return board ? (
    children(board)
  ) : (
    <DirectoryLoader title={title}>
      <Screen title={title}>
        <EmptyState icon={SquareKanban} title={t('missing.title')} message={t('missing.message')} />
      </Screen>
    </DirectoryLoader>
  );
}
