import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, DateField, Sheet, SubmitButton, TextField } from '../../../components';
import { addDays } from '../../../domain/dates';
import { useToday } from '../../../store';
import { useCreateDevelopmentItem, useUpdateDevelopmentItem } from '../hooks/growthQueries';

const DEFAULT_DAYS_UNTIL_DUE = 30;

/** Edits `item`, or adds one to the plan of `memberId` if `item` is undefined. */
export function DevelopmentItemSheet({ memberId, item, onClose }) {
  const { t } = useTranslation('growth');
  const today = useToday();
  const createItem = useCreateDevelopmentItem();
  const updateItem = useUpdateDevelopmentItem();
  const [newId] = useState(randomUUID);
  const form = useForm({
    defaultValues: item ?? { title: '', dueDate: addDays(today, DEFAULT_DAYS_UNTIL_DUE) },
  });

  async function saveItem({ title, dueDate, updatedAt }) {
    if (item) {
      await updateItem.mutateAsync({ id: item.id, title, dueDate, updatedAt });
    } else {
      await createItem.mutateAsync({ id: newId, memberId, title, dueDate });
    }
    onClose();
  }

  return (
    <Sheet title={t(item ? 'plan.edit' : 'plan.new')} onClose={onClose}>
      <TextField
        control={form.control}
        name="title"
        rules={buildRules('DevelopmentItemCreate', 'title')}
        label={t('plan.itemTitle')}
        placeholder={t('plan.itemPlaceholder')}
      />
      <DateField control={form.control} name="dueDate" label={t('plan.dueDate')} />
      <SubmitButton form={form} onSubmit={saveItem} label={t('save')} />
    </Sheet>
  );
}
