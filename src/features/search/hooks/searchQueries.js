import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '../../../api';
import { searchKeys } from '../api/queryKeys';
import { fetchHitPage, searchWorkspace } from '../api/searchApi';

// A hit may be edited or deleted once it is opened, so the results are refetched on return.
const SEARCH_OPTIONS = {
  staleTime: 0,
  placeholderData: keepPreviousData,
  gcTime: 60_000,
  meta: { isPersisted: false },
};

export function useSearchGroups(searchText) {
  return useQuery({
    queryKey: searchKeys.getGroups(searchText),
    queryFn: () => searchWorkspace(searchText),
    ...SEARCH_OPTIONS,
  });
}

export function useSearchHits(kind, searchText) {
  return usePagedQuery({
    queryKey: searchKeys.getHits(kind, searchText),
    fetchPage: (cursor) => fetchHitPage(kind, searchText, cursor),
    ...SEARCH_OPTIONS,
  });
}
