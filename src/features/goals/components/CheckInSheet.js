import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, Sheet, showToast, SubmitButton, TextField } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useCreateCheckIn, useUpdateCheckIn } from '../hooks/goalQueries';
import { useGoalFormat } from '../hooks/useGoalFormat';
import { GoalValueField } from './GoalValueField';

/** Edits `checkIn`, or adds one to `keyResult` if `checkIn` is undefined. */
export function CheckInSheet({ keyResult, checkIn, onClose }) {
  const { t } = useTranslation('goals');
  const { formatKeyResult } = useGoalFormat();
  const { formatDate } = useFormat();
  const createCheckIn = useCreateCheckIn();
  const updateCheckIn = useUpdateCheckIn();
  const [newId] = useState(randomUUID);
  const form = useForm({ defaultValues: checkIn ?? { value: keyResult.current, note: '' } });

  async function saveCheckIn({ value, note, updatedAt }) {
    if (checkIn) {
      await updateCheckIn.mutateAsync({ id: checkIn.id, value, note, updatedAt });
    } else {
      await createCheckIn.mutateAsync({ id: newId, keyResultId: keyResult.id, value, note });
    }
    onClose();
    showToast(t('checkIn.saved'));
  }

  return (
    <Sheet
      title={keyResult.title}
      subtitle={
        checkIn ? t('checkIn.dated', { date: formatDate(checkIn.createdAt) }) : formatKeyResult(keyResult)
      }
      onClose={onClose}
    >
      <GoalValueField
        control={form.control}
        name="value"
        label={t(checkIn ? 'kpi.value' : 'checkIn.value')}
        selectTextOnFocus
      />
      <TextField
        control={form.control}
        name="note"
        rules={buildRules('CheckInCreate', 'note')}
        label={t('checkIn.note')}
        placeholder={t('checkIn.notePlaceholder')}
      />
      <SubmitButton form={form} onSubmit={saveCheckIn} label={t('save')} />
    </Sheet>
  );
}
