import { useMutation, useQueryClient } from '@tanstack/react-query';

/** An online-only write that marks the queries under `invalidatedKeys` stale when it ends. */
export function useApiMutation(mutationFn, invalidatedKeys = []) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // Also after a failure: a conflict means that the cached record is out of date.
    onSettled: () => invalidatedKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey })),
  });
}
