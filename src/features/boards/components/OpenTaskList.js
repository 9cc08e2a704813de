import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, CardList, EmptyState, ErrorState, SectionHeader, SkeletonList } from '../../../components';
import { useIsOnline, useMembership, useToday } from '../../../store';
import { fetchBoardTasks, fetchOpenTasks, useDirectory } from '../../../sync';
import { TaskCard } from '../../tasks';
import { useTaskFilters } from '../hooks/useTaskFilters';
import { createTaskMatcher, matchesBoard, UNASSIGNED } from '../lib/filters';
import { groupByDeadline } from '../lib/groupByDeadline';
import { selectOpenTasks } from '../lib/selectors';
import { NoFilterMatchState } from './NoFilterMatchState';

/** The server lists tasks by performer; those without one come with their boards. */
const fetchPerformerTasks = (performerId, boardIds) => async (dispatch) => {
  const thunks = performerId === UNASSIGNED ? boardIds.map(fetchBoardTasks) : [fetchOpenTasks(performerId)];
  return (await Promise.all(thunks.map((thunk) => dispatch(thunk)))).every(Boolean);
};

function ListItem({ item }) {
  const { t } = useTranslation('boards');
  return item.groupKey ? (
    <SectionHeader title={t(`groups.${item.groupKey}`)}>
      <AppText variant="meta">{t('taskCount', { count: item.count })}</AppText>
    </SectionHeader>
  ) : (
    <TaskCard task={item} showsBoard />
  );
}

/** The open tasks, across boards, of the filter's performer or else of the member. Key it by performer. */
export function OpenTaskList() {
  const { t } = useTranslation('boards');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const today = useToday();
  const { memberId } = useMembership();
  const { boards } = useDirectory();
  const [filters] = useTaskFilters();
  const openTasks = useSelector(selectOpenTasks);
  const [isFetchSuccessful, setIsFetchSuccessful] = useState(null);

  const performerId = filters.performerId ?? memberId;
  const boardIds = boards
    .filter((board) => !board.archivedAt && matchesBoard(filters, board))
    .map(({ id }) => id);
  const tasks = openTasks
    .filter(createTaskMatcher(performerId, ''))
    .filter((task) => boardIds.includes(task.boardId));
  const refetchTasks = () => dispatch(fetchPerformerTasks(performerId, boardIds)).then(setIsFetchSuccessful);

  useEffect(() => {
    const activeBoardIds = boards.filter((board) => !board.archivedAt).map(({ id }) => id);
    dispatch(fetchPerformerTasks(performerId, activeBoardIds)).then(setIsFetchSuccessful);
  }, [boards, dispatch, isOnline, performerId]);

  if (tasks.length === 0 && isFetchSuccessful === null) {
    return <SkeletonList />;
  }
  if (tasks.length === 0 && !isFetchSuccessful) {
    return <ErrorState error={{ code: isOnline ? 'unavailable' : 'offline' }} onRetry={refetchTasks} />;
  }
  const noTasksState = (
    <EmptyState
      icon={CircleCheck}
      title={t('noOwnTasks.title')}
      message={t('noOwnTasks.message')}
      actionLabel={t('tasks:newTask')}
      onAction={() => navigation.navigate('TaskForm', { initialValues: { performerId } })}
    />
  );
  return (
    <CardList
      data={groupByDeadline(tasks, today)}
      getItemType={(item) => (item.groupKey ? 'header' : 'task')}
      renderItem={({ item }) => <ListItem item={item} />}
      onRefresh={refetchTasks}
      emptyState={Object.values(filters).some(Boolean) ? <NoFilterMatchState /> : noTasksState}
    />
  );
}
