import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { listColumnTasks } from '../../../domain/columns';
import { useIsOnline } from '../../../store';
import { fetchBoardTasks, getBoardFetchName, isOlderDoneTask, useFetchError } from '../../../sync';
import { createTaskMatcher } from '../lib/filters';
import { selectBoardTasks, selectLoadedBoard } from '../lib/selectors';
import { useOlderDoneTasks } from './useOlderDoneTasks';

/** Returns the board's `columns`, each with the `tasks` that match `performerId` and `query`. */
export function useBoardColumns(board, { performerId, query }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const tasks = useSelector((state) => selectBoardTasks(state, board.id));
  const loadedBoard = useSelector((state) => selectLoadedBoard(state, board.id));
  const error = useFetchError(getBoardFetchName(board.id));
  const olderDoneTasks = useOlderDoneTasks(board.id, loadedBoard?.olderDoneCount ?? 0);
  const refetch = useCallback(() => dispatch(fetchBoardTasks(board.id)), [board.id, dispatch]);

  useFocusEffect(
    useCallback(() => {
      if (isOnline) {
        refetch();
      }
    }, [isOnline, refetch]),
  );

  const columns = useMemo(() => {
    const visibleTasks = tasks
      .filter((task) => !isOlderDoneTask(task, loadedBoard) || olderDoneTasks.taskIds.has(task.id))
      .filter(createTaskMatcher(performerId, query));
    return board.columns.map((column) => ({
      ...column,
      tasks: listColumnTasks(visibleTasks, board.id, column.key),
    }));
  }, [board, loadedBoard, olderDoneTasks.taskIds, performerId, query, tasks]);

  return {
    columns,
    olderDoneTasks,
    isLoaded: loadedBoard !== undefined,
    isEmpty: tasks.length === 0 && !loadedBoard?.olderDoneCount,
    error: isOnline ? error : { code: 'offline' },
    refetch,
  };
}
