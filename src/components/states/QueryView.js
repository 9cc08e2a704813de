import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { ErrorState, isAccessLost } from './EmptyState';
import { SkeletonList } from './Skeleton';

function useRefetchOnFocus(query) {
  const queryRef = useRef(query);
  useEffect(() => {
    queryRef.current = query;
  });
  useFocusEffect(
    useCallback(() => {
      const { isStale, isFetching, refetch } = queryRef.current;
      if (isStale && !isFetching) {
        refetch();
      }
    }, []),
  );
}

/**
 * Renders `children(data)` for a TanStack query, with the loading and error states.
 * Cached data stays on screen when a refetch fails, unless the record is gone or no longer allowed.
 */
export function QueryView({ query, skeleton = <SkeletonList />, children }) {
  useRefetchOnFocus(query);
  if (query.data !== undefined && !isAccessLost(query.error)) {
    return children(query.data);
  }
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
