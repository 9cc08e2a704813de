import { useSelector } from 'react-redux';

import { sumMinutesOnDate } from '../../../domain/timeEntries';
import { useToday } from '../../../store';
import { selectOwnEntries } from '../../../sync';
import { useLiveNow } from '../../timer';

/** Returns today's minutes, on one task or all. It re-renders the caller each second while they grow. */
export function useLoggedMinutes(taskId) {
  const today = useToday();
  const entries = useSelector(selectOwnEntries).filter((entry) => !taskId || entry.taskId === taskId);
  const now = useLiveNow(entries.some((entry) => !entry.stoppedAt));
  return sumMinutesOnDate(entries, today, now);
}
