import { useSelector } from 'react-redux';

import { selectEntryTitle, selectRunningEntry } from '../../../sync';

/** Returns the running `entry` and its `task` as `{id, title}`, or null if no timer runs. */
export function useRunningTimer() {
  const entry = useSelector(selectRunningEntry);
  const title = useSelector((state) => entry && selectEntryTitle(state, entry));
  return entry ? { entry, task: { id: entry.taskId, title } } : null;
}
