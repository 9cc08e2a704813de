import { useQuery } from '@tanstack/react-query';

import { useApiMutation, usePagedQuery } from '../../../api';
import * as drivesApi from '../api/drivesApi';
import { driveKeys } from '../api/queryKeys';

// A directory can hold thousands of items, which would crowd the other queries out of storage.
const NOT_PERSISTED = { isPersisted: false };
const selectItems = (page) => page.items;

export function useDrives() {
  return useQuery({ queryKey: driveKeys.list, queryFn: drivesApi.fetchDrives, select: selectItems });
}

/** `filter` holds the parameters of `GET /drive-items`. */
export function useItems(filter) {
  return usePagedQuery({
    queryKey: driveKeys.items(filter),
    fetchPage: (cursor) => drivesApi.fetchItems(filter, cursor),
    meta: NOT_PERSISTED,
  });
}

export function useItem(itemId) {
  return useQuery({
    queryKey: driveKeys.item(itemId),
    queryFn: () => drivesApi.fetchItem(itemId),
    enabled: Boolean(itemId),
    meta: NOT_PERSISTED,
  });
}

export function useDriveTrash(driveId) {
  return usePagedQuery({
    queryKey: driveKeys.trash(driveId),
    fetchPage: (cursor) => drivesApi.fetchTrash(driveId, cursor),
    meta: NOT_PERSISTED,
  });
}

export const useUpdateDrive = () => useApiMutation(drivesApi.updateDrive, [driveKeys.list]);
export const useEmptyTrash = (driveId) =>
  useApiMutation(() => drivesApi.emptyTrash(driveId), [driveKeys.all]);
export const useCreateItem = () => useApiMutation(drivesApi.createItem, [driveKeys.all]);
export const useUpdateItem = () => useApiMutation(drivesApi.updateItem, [driveKeys.all]);
export const useDeleteItem = () => useApiMutation(drivesApi.deleteItem, [driveKeys.all]);
export const useRestoreItem = () => useApiMutation(drivesApi.restoreItem, [driveKeys.all]);
