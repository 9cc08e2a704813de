import { useSelector } from 'react-redux';

import { selectDirectory, selectDirectoryRecord, selectFetchErrorCode, selectTask } from './selectors';

/** Returns the cached `members`, `departments`, `boards`, `clients` and `projects`, each sorted by name. */
export function useDirectory() {
  return useSelector(selectDirectory);
}

/** Returns one record of a directory list, such as `useDirectoryRecord('members', task.performerId)`. */
export function useDirectoryRecord(listName, id) {
  return useSelector((state) => selectDirectoryRecord(state, listName, id));
}

/** @returns {import('../api/schema').components['schemas']['TaskRead'] | undefined} */
export function useTask(taskId) {
  return useSelector((state) => selectTask(state, taskId));
}

/** Returns why the snapshot fetch `fetchName` has no result, as `{code}`, or undefined while it may yet. */
export function useFetchError(fetchName) {
  const code = useSelector((state) =>
    state.device.isNetworkConnected ? selectFetchErrorCode(state, fetchName) : 'offline',
  );
  return code && { code };
}
