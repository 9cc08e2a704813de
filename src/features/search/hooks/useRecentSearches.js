import { useMemberValue } from '../../../store';

const MAX_SEARCH_COUNT = 8;

/** The member's last searches that led to a record, newest first. */
export function useRecentSearches() {
  const [searches, setSearches] = useMemberValue('recentSearches', []);
  return {
    searches,
    addSearch(searchText) {
      setSearches([...new Set([searchText, ...searches])].slice(0, MAX_SEARCH_COUNT));
    },
    clearSearches: () => setSearches(undefined),
  };
}
