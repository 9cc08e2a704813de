import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { FloatingButton, IconButton, Screen, Segments } from '../../../components';
import { useMembership, useMemberValue, useRole } from '../../../store';
import { useDirectory } from '../../../sync';
import { FirstLoadState } from '../../offline';
import { BoardList } from '../components/BoardList';
import { ActiveFilters, FilterButton } from '../components/FilterControls';
import { OpenTaskList } from '../components/OpenTaskList';
import { useTaskFilters } from '../hooks/useTaskFilters';
import { NO_FILTERS } from '../lib/filters';

const FILTER_NAMES = Object.keys(NO_FILTERS);

export function BoardsScreen({ navigation }) {
  const { t } = useTranslation('boards');
  const { memberId } = useMembership();
  const { isManager } = useRole();
  const { members, boards } = useDirectory();
  const [filters] = useTaskFilters();
  const [view, setView] = useMemberValue('boardsView', 'boards');
  const isLoaded = members.length > 0;
  const showsOwnTasks = (filters.performerId ?? memberId) === memberId;

  const views = [
    { value: 'boards', label: t('title') },
    { value: 'tasks', label: showsOwnTasks ? t('myTasks') : t('tasks') },
  ];
  const openTaskForm = () =>
    navigation.navigate('TaskForm', {
      boardId: filters.boardId,
      initialValues: { performerId: view === 'tasks' && showsOwnTasks ? memberId : null },
    });
  const canCreateTask = boards.some((board) => !board.archivedAt);

  return (
    <Screen
      isRoot
      title={t('title')}
      actions={
        <>
          <FilterButton names={FILTER_NAMES} />
          {isManager && (
            <IconButton icon={Plus} label={t('newBoard')} onPress={() => navigation.navigate('BoardForm')} />
          )}
        </>
      }
      headerContent={
        <>
          <Segments options={views} value={view} onChange={setView} />
          <ActiveFilters names={FILTER_NAMES} />
        </>
      }
      floatingButton={
        canCreateTask && <FloatingButton icon={Plus} label={t('tasks:newTask')} onPress={openTaskForm} />
      }
    >
      {!isLoaded && <FirstLoadState fetchName="directory" />}
      {isLoaded && (view === 'boards' ? <BoardList /> : <OpenTaskList key={filters.performerId} />)}
    </Screen>
  );
}
