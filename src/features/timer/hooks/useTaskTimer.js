import { useDispatch, useSelector } from 'react-redux';

import { playImpactHaptic } from '../../../lib/haptics';
import { selectRunningEntry, startTimer, stopTimer } from '../../../sync';

/** `task` needs only `id` and `title`. */
export function useTaskTimer(task) {
  const dispatch = useDispatch();
  const isRunning = useSelector((state) => selectRunningEntry(state)?.taskId === task.id);

  function toggleTimer() {
    playImpactHaptic();
    dispatch(isRunning ? stopTimer() : startTimer(task));
  }

  return { isRunning, toggleTimer };
}
