import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { fetchDayPlan, fetchDirectory, fetchMemberships } from '../sync';
import { useRuntime } from './RuntimeContext';
import { useSocketEvent } from './SocketProvider';

/** Events are never replayed, so everything is refetched once the socket has joined its rooms. */
export function LiveUpdates() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { catchUp } = useRuntime();

  useSocketEvent('connect', () => {
    catchUp();
    queryClient.invalidateQueries();
  });
  useSocketEvent('day:changed', () => dispatch(fetchDayPlan()));
  useSocketEvent('directory:changed', () => {
    dispatch(fetchDirectory());
    dispatch(fetchMemberships());
  });

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (status) => status === 'active' && queryClient.invalidateQueries(),
    );
    return () => subscription.remove();
  }, [queryClient]);

  return null;
}
