import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiMutation, usePagedQuery } from '../../../api';
import { wikiKeys } from '../api/queryKeys';
import * as wikiApi from '../api/wikiApi';

const NOT_PERSISTED = { isPersisted: false };
const selectItems = (tree) => tree.items;

export function usePageTree() {
  return useQuery({ queryKey: wikiKeys.tree, queryFn: wikiApi.fetchTree, select: selectItems });
}

export function usePageSearch(query) {
  return usePagedQuery({
    queryKey: wikiKeys.search(query),
    fetchPage: (cursor) => wikiApi.searchPages(query, cursor),
    placeholderData: keepPreviousData,
    meta: NOT_PERSISTED,
  });
}

export function usePage(pageId) {
  return useQuery({
    queryKey: wikiKeys.page(pageId),
    queryFn: () => wikiApi.fetchWikiPage(pageId),
    enabled: Boolean(pageId),
  });
}

export function usePageTrash() {
  return usePagedQuery({ queryKey: wikiKeys.trash, fetchPage: wikiApi.fetchTrash, meta: NOT_PERSISTED });
}

export function useVersions(pageId) {
  return usePagedQuery({
    queryKey: wikiKeys.versions(pageId),
    fetchPage: (cursor) => wikiApi.fetchVersions(pageId, cursor),
    meta: NOT_PERSISTED,
  });
}

export function useVersion(pageId, number) {
  return useQuery({
    queryKey: wikiKeys.version(pageId, number),
    queryFn: () => wikiApi.fetchVersion(pageId, number),
    meta: NOT_PERSISTED,
  });
}

/** Caches the page that `sendWrite` returns, so that the next screen never shows the previous text. */
function usePageMutation(sendWrite) {
  const queryClient = useQueryClient();
  return useApiMutation(
    async (variables) => {
      const page = await sendWrite(variables);
      queryClient.setQueryData(wikiKeys.page(page.id), page);
      return page;
    },
    [wikiKeys.all],
  );
}

export const useCreatePage = () => usePageMutation(wikiApi.createPage);
export const useUpdatePage = () => usePageMutation(wikiApi.updatePage);
export const useRestorePage = () => usePageMutation(wikiApi.restorePage);
export const useRestoreVersion = () => usePageMutation(wikiApi.restoreVersion);
export const useDeletePage = () => useApiMutation(wikiApi.deletePage, [wikiKeys.all]);
export const useEmptyTrash = () => useApiMutation(wikiApi.emptyTrash, [wikiKeys.trash]);
