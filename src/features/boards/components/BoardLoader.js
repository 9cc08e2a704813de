import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';
import { useDirectory, useDirectoryRecord } from '../../../sync';
import { FirstLoadState } from '../../offline';

/** Renders `children(board)`, or a screen called `title` that says why there is no board. */
export function BoardLoader({ boardId, title, children }) {
  const { t } = useTranslation('boards');
  const board = useDirectoryRecord('boards', boardId);
  const isDirectoryLoaded = useDirectory().members.length > 0;

  if (board) {
    return children(board);
  }
  return (
    <Screen title={title}>
      {isDirectoryLoaded ? (
        <EmptyState icon={SquareKanban} title={t('missing.title')} message={t('missing.message')} />
      ) : (
        <FirstLoadState fetchName="directory" />
      )}
    </Screen>
  );
}
