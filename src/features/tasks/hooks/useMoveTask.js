import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { LAST_COLUMN_KEY } from '../../../domain/columns';
import { playSuccessHaptic } from '../../../lib/haptics';
import { updateTask } from '../../../sync';

/** Returns `moveTask(task, {status, previousTaskId})`. Without `previousTaskId` the card goes last. */
export function useMoveTask() {
  const dispatch = useDispatch();
  return useCallback(
    (task, destination) => {
      if (destination.status === LAST_COLUMN_KEY && !task.doneAt) {
        playSuccessHaptic();
      }
      dispatch(updateTask(task, destination));
    },
    [dispatch],
  );
}
