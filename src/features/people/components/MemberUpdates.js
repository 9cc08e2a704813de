import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '../../../runtime';
import { memberKeys } from '../api/queryKeys';

export function MemberUpdates() {
  const queryClient = useQueryClient();
  useSocketEvent('directory:changed', () => queryClient.invalidateQueries({ queryKey: memberKeys.all }));
  return null;
}
