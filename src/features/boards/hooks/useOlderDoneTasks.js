import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../../components';
import { useMembership } from '../../../store';
import { storeRecord, updateSnapshot } from '../../../sync';
import { listOlderDoneTasks } from '../api/boardsApi';

const NOTHING_LOADED = { taskIds: new Set(), nextCursor: undefined };

/** Loads, a page at a time, the done tasks that the board's own response omits. */
export function useOlderDoneTasks(boardId, totalCount) {
  const dispatch = useDispatch();
  const { id: workspaceId } = useMembership();
  const [{ taskIds, nextCursor }, setLoaded] = useState(NOTHING_LOADED);
  const [isLoading, setIsLoading] = useState(false);

  async function loadPage() {
    setIsLoading(true);
    try {
      const page = await listOlderDoneTasks(boardId, nextCursor);
      dispatch(
        updateSnapshot(workspaceId, (snapshot) =>
          page.items.forEach((task) => storeRecord(snapshot.tasks, task)),
        ),
      );
      setLoaded({
        taskIds: new Set([...taskIds, ...page.items.map(({ id }) => id)]),
        nextCursor: page.nextCursor,
      });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsLoading(false);
    }
  }

  const remainingCount = nextCursor === null ? 0 : Math.max(0, totalCount - taskIds.size);
  return { taskIds, remainingCount, isLoading, loadPage };
}
