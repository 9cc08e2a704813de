import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '../../../runtime';
import { calendarKeys } from '../api/queryKeys';

export function CalendarUpdates() {
  const queryClient = useQueryClient();

  useSocketEvent('calendar:changed', () => queryClient.invalidateQueries({ queryKey: calendarKeys.all }));
  // Few task events change a deadline, so the refetch waits until a calendar screen gains focus.
  useSocketEvent('task:changed', () =>
    queryClient.invalidateQueries({ queryKey: calendarKeys.all, refetchType: 'none' }),
  );

  return null;
}
