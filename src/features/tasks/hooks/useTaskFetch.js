import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useSocketEvent } from '../../../runtime';
import { useIsOnline } from '../../../store';
import { useFetchError } from '../../../sync';

/**
 * Dispatches `fetchThunk(taskId)` on mount, on reconnecting and when the task changes on the server.
 * `isFetched` is true once it has succeeded; `error` is the cause of the last failure.
 */
export function useTaskFetch(taskId, fetchThunk, fetchName) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const error = useFetchError(fetchName);
  const [fetchedTaskId, setFetchedTaskId] = useState(null);

  const refetch = useCallback(
    () => dispatch(fetchThunk(taskId)).then((isSuccessful) => isSuccessful && setFetchedTaskId(taskId)),
    [dispatch, fetchThunk, taskId],
  );

  useEffect(() => {
    if (isOnline) {
      refetch();
    }
  }, [isOnline, refetch]);
  useSocketEvent('connect', refetch);
  useSocketEvent('task:changed', (event) => event.taskId === taskId && refetch());

  return { isFetched: fetchedTaskId === taskId, error: isOnline ? error : { code: 'offline' }, refetch };
}
