import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '../../../runtime';
import { administrationKeys } from '../api/queryKeys';

export function AdministrationUpdates() {
  const queryClient = useQueryClient();
  useSocketEvent('directory:changed', () =>
    queryClient.invalidateQueries({ queryKey: administrationKeys.all }),
  );
  return null;
}
