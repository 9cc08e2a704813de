import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, removeOldestQuery } from '@tanstack/react-query-persist-client';
import { useState } from 'react';

import { readValue, removeValue, writeValue } from '../storage/storage';
import { getCacheKey } from '../storage/storageKeys';
import { selectMembership } from '../store';
import { useRuntime } from './RuntimeContext';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const PERSIST_THROTTLE_MS = 2000;
/** Raise it when a response changes shape: stored queries are then fetched again. */
const QUERY_CACHE_VERSION = '1';

// The API client retries by itself, and fails at once when the phone is offline.
// An infinite `gcTime` starts no timer. A finite one keeps a closed workspace's cache in memory until it fires.
const DEFAULT_OPTIONS = {
  queries: { retry: false, networkMode: 'always', staleTime: 10_000, gcTime: Infinity },
  mutations: { networkMode: 'always' },
};

function createPersistOptions({ store, getServerUrl }, memberId) {
  // A throttled write must not put the cache back after sign-out.
  const isCurrentMember = () => selectMembership(store.getState())?.memberId === memberId;
  const persister = createAsyncStoragePersister({
    key: getCacheKey(getServerUrl(), memberId, 'queries'),
    storage: {
      getItem: readValue,
      setItem: (key, value) => isCurrentMember() && writeValue(key, value),
      removeItem: removeValue,
    },
    serialize: (value) => value,
    deserialize: (value) => value,
    throttleTime: PERSIST_THROTTLE_MS,
    retry: removeOldestQuery,
  });
  // A query whose refetch failed offline still has data worth keeping.
  const shouldDehydrateQuery = (query) =>
    query.state.data !== undefined &&
    query.meta?.isPersisted !== false &&
    Date.now() - query.state.dataUpdatedAt < CACHE_LIFETIME_MS;
  return {
    persister,
    maxAge: CACHE_LIFETIME_MS,
    buster: QUERY_CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}

/** Gives one member a TanStack Query cache of their own, which is stored so that it shows at once. */
export function QueryProvider({ memberId, children }) {
  const runtime = useRuntime();
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: DEFAULT_OPTIONS }));
  const [persistOptions] = useState(() => createPersistOptions(runtime, memberId));

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
