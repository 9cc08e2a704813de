import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../i18n/useFormat';
import { useToday } from '../store/hooks';
import { Pill } from './Pill';

/** Red once the `deadline` of unfinished work is today or past. Renders nothing without a deadline. */
export function DeadlinePill({ deadline, isDone = false }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();

  if (!deadline) {
    return null;
  }
  if (isDone || deadline > today) {
    return <Pill tone={isDone ? 'grey' : 'sky'} icon={Calendar} label={formatDate(deadline)} />;
  }
  const label = deadline === today ? t('dueToday') : t('overdueSince', { date: formatDate(deadline) });
  return <Pill tone="red" icon={Flag} label={label} />;
}
