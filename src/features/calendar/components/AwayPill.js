import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../store';
import { useDirectoryRecord } from '../../../sync';

/** Renders nothing unless the member is away today. */
export function AwayPill({ memberId }) {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormat();
  const today = useToday();
  const awayUntil = useDirectoryRecord('members', memberId)?.awayUntil;

  if (!awayUntil || awayUntil < today) {
    return null;
  }
  return (
    <Pill
      tone="violet"
      label={awayUntil === today ? t('awayToday') : t('awayUntil', { date: formatDate(awayUntil) })}
    />
  );
}
