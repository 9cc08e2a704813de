import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { AppText, Button, Column, DurationField, REQUIRED, Sheet, SubmitButton } from '../../../components';
import { calculateMinutes, MINUTE_MS } from '../../../domain/minutes';
import { useFormat } from '../../../i18n/useFormat';
import { useNow } from '../../../lib/useNow';
import { useMemberValue } from '../../../store';
import { selectEntryTitle, selectRunningEntry, stopTimer } from '../../../sync';

const LONG_ENTRY_MS = 12 * 60 * MINUTE_MS;
const CHECK_INTERVAL_MS = 5000;

function LongTimerSheet({ entry, now, onKeepRunning, onClose }) {
  const { t } = useTranslation('timer');
  const { formatWeekdayDate, formatTime, formatDuration } = useFormat();
  const dispatch = useDispatch();
  const title = useSelector((state) => selectEntryTitle(state, entry));
  const startTime = Date.parse(entry.startedAt);
  const elapsedMinutes = calculateMinutes(startTime, now);
  const form = useForm({ defaultValues: { minutes: elapsedMinutes } });
  const isWithinElapsed = (minutes) =>
    minutes <= elapsedMinutes || t('validation.maximum', { limit: formatDuration(elapsedMinutes) });

  return (
    <Sheet title={t('long.title')} onClose={onClose}>
      <AppText variant="message">
        {t('long.message', {
          title,
          start: `${formatWeekdayDate(entry.startedAt)}, ${formatTime(entry.startedAt)}`,
        })}
      </AppText>
      <DurationField
        control={form.control}
        name="minutes"
        rules={{ validate: { ...REQUIRED.validate, isWithinElapsed } }}
        label={t('long.timeWorked')}
      />
      <Column gap={10}>
        <SubmitButton
          form={form}
          onSubmit={({ minutes }) => dispatch(stopTimer(startTime + minutes * MINUTE_MS))}
          label={t('long.stop')}
        />
        <Button variant="neutral" label={t('long.keepRunning')} onPress={onKeepRunning} />
      </Column>
    </Sheet>
  );
}

/** Asks once an entry has run for 12 hours, and again 12 hours after each answer. */
export function LongTimerPrompt() {
  const entry = useSelector(selectRunningEntry);
  const now = useNow(entry ? CHECK_INTERVAL_MS : null);
  const [confirmation, setConfirmation] = useMemberValue('longTimerConfirmation', null);
  // A dismissal is not stored, so the next start of the app asks again.
  const [dismissal, setDismissal] = useState(null);

  if (!entry) {
    return null;
  }
  const checkedAt = Math.max(
    Date.parse(entry.startedAt),
    confirmation?.entryId === entry.id ? confirmation.confirmedAt : 0,
    dismissal?.entryId === entry.id ? dismissal.dismissedAt : 0,
  );
  return (
    now - checkedAt > LONG_ENTRY_MS && (
      <LongTimerSheet
        key={entry.id}
        entry={entry}
        now={now}
        onKeepRunning={() => setConfirmation({ entryId: entry.id, confirmedAt: now })}
        onClose={() => setDismissal({ entryId: entry.id, dismissedAt: now })}
      />
    )
  );
}
