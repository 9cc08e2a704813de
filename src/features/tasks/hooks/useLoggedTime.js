import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { calculateMinutes } from '../../../domain/minutes';
import { formatHoursAndMinutes } from '../../../i18n/useFormat';
import { selectRunningEntry } from '../../../sync';
import { useLiveNow } from '../../timer';

/** Returns the task's logged `minutes`, with the member's running timer, and a `text` like "1:57 of 2:30". */
export function useLoggedTime(task) {
  const { t } = useTranslation();
  const startedAt = useSelector((state) => {
    const entry = selectRunningEntry(state);
    return entry?.taskId === task.id ? entry.startedAt : null;
  });
  const now = useLiveNow(startedAt !== null);
  const minutes = task.loggedMinutes + (startedAt ? calculateMinutes(Date.parse(startedAt), now) : 0);
  const part = formatHoursAndMinutes(minutes);
  const total = formatHoursAndMinutes(task.estimateMin);
  return { minutes, text: task.estimateMin > 0 ? t('partOfTotal', { part, total }) : part };
}
