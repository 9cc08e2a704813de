import { useInfiniteQuery } from '@tanstack/react-query';

const flattenPages = (data) => data.pages.flatMap((page) => page.items);

/** A query over a `{items, nextCursor}` list, whose `data` is the items of all loaded pages. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}
