import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, Sheet, showToast, SubmitButton, TextField } from '../../../components';
import { useCreateCheckIn } from '../hooks/goalQueries';
import { useGoalFormat } from '../hooks/useGoalFormat';
import { GoalValueField } from './GoalValueField';

export function CheckInSheet({ keyResult, onClose }) {
  const { t } = useTranslation('goals');
  const { formatKeyResult } = useGoalFormat();
  const createCheckIn = useCreateCheckIn();
  const [id] = useState(randomUUID);
  const form = useForm({ defaultValues: { value: keyResult.current, note: '' } });

  async function saveCheckIn(values) {
    await createCheckIn.mutateAsync({ id, keyResultId: keyResult.id, ...values });
    onClose();
    showToast(t('checkIn.saved'));
  }

  return (
    <Sheet title={keyResult.title} subtitle={formatKeyResult(keyResult)} onClose={onClose}>
      <GoalValueField control={form.control} name="value" label={t('checkIn.value')} selectTextOnFocus />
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
