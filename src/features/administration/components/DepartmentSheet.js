import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, createSubmitHandler, Sheet, SubmitButton, TextField } from '../../../components';
import { useIsOnline } from '../../../store';
import { useCreateDepartment, useUpdateDepartment } from '../hooks/useAdministration';

/** Renames `department`, or creates one if it is absent. */
export function DepartmentSheet({ department, onClose }) {
  const { t } = useTranslation('administration');
  const isOnline = useIsOnline();
  const createDepartment = useCreateDepartment();
  const updateDepartment = useUpdateDepartment();
  const [newId] = useState(randomUUID);
  const form = useForm({ defaultValues: { name: department?.name ?? '' } });

  async function saveDepartment({ name }) {
    if (department) {
      await updateDepartment.mutateAsync({ id: department.id, name, updatedAt: department.updatedAt });
    } else {
      await createDepartment.mutateAsync({ id: newId, name });
    }
    onClose();
  }

  return (
    <Sheet title={department ? t('departments.rename') : t('departments.create')} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        rules={buildRules('DepartmentCreate', 'name')}
        label={t('departments.name')}
        returnKeyType="done"
        onSubmitEditing={createSubmitHandler(form, saveDepartment)}
      />
      <SubmitButton
        form={form}
        onSubmit={saveDepartment}
        label={department ? t('save') : t('create')}
        disabled={!isOnline}
      />
    </Sheet>
  );
}
