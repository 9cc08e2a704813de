import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useThrottledCallback } from 'use-debounce';

import { useSocketEvent } from './SocketProvider';

const REFETCH_INTERVAL_MS = 2000;

/**
 * Refetches the queries under `queryKeys` when a task or its time changes while the screen is focused.
 * A saved task waits in the offline queue, so it may reach the server after the refetch on focus.
 */
export function useRefetchOnTaskChange(queryKeys) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const refetchQueries = useThrottledCallback(
    () => queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey })),
    REFETCH_INTERVAL_MS,
  );
  useSocketEvent('task:changed', () => navigation.isFocused() && refetchQueries());
}
