import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRules, TextPromptSheet } from '../../../components';
import { useCreateDepartment, useUpdateDepartment } from '../hooks/useAdministration';

/** Renames `department`, or creates one if it is absent. */
export function DepartmentSheet({ department, onClose }) {
  const { t } = useTranslation('administration');
  const createDepartment = useCreateDepartment();
  const updateDepartment = useUpdateDepartment();
  const [newId] = useState(randomUUID);

  function saveDepartment(name) {
    return department
      ? updateDepartment.mutateAsync({ id: department.id, name, updatedAt: department.updatedAt })
      : createDepartment.mutateAsync({ id: newId, name });
  }

  return (
    <TextPromptSheet
      title={department ? t('departments.rename') : t('departments.create')}
      name="name"
      initialText={department?.name}
      rules={buildRules('DepartmentCreate', 'name')}
      label={t('departments.name')}
      submitLabel={department ? t('save') : t('create')}
      onSubmit={saveDepartment}
      onClose={onClose}
    />
  );
}
