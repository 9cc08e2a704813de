import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useApiMutation } from '../../../api';
import { fetchDirectory } from '../../../sync';
import { deleteExport, fetchExports, fetchImport, startExport } from '../api/dataTransferApi';
import { dataTransferKeys } from '../api/queryKeys';

const POLL_INTERVAL_MS = 1000;

export const isUnfinished = (job) => ['queued', 'running'].includes(job?.status);

/** Follows an import until it finishes, and then marks the cached records as out of date. */
export function useImport(importId) {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: dataTransferKeys.getImport(importId),
    queryFn: () => fetchImport(importId),
    refetchInterval: ({ state }) => isUnfinished(state.data) && POLL_INTERVAL_MS,
    meta: { isPersisted: false },
  });
  const isDone = query.data?.status === 'done';

  useEffect(() => {
    if (isDone) {
      dispatch(fetchDirectory());
      queryClient.invalidateQueries({ refetchType: 'none' });
    }
  }, [dispatch, isDone, queryClient]);

  return query;
}

export function useExports() {
  return useQuery({
    queryKey: dataTransferKeys.exports,
    queryFn: fetchExports,
    refetchInterval: ({ state }) => isUnfinished(state.data?.[0]) && POLL_INTERVAL_MS,
  });
}

export function useStartExport() {
  return useApiMutation(startExport, [dataTransferKeys.exports]);
}

export function useDeleteExport() {
  return useApiMutation(deleteExport, [dataTransferKeys.exports]);
}
