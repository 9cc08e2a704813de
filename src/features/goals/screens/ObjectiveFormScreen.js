import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, FormScreen, FormLoader, SelectField, TextField } from '../../../components';
import { useToday } from '../../../store';
import { KeyResultFields, NEW_KEY_RESULT } from '../components/KeyResultFields';
import { useCreateObjective, useObjective, useUpdateObjective } from '../hooks/goalQueries';
import { useGoalFormat } from '../hooks/useGoalFormat';
import { usePeriodOptions } from '../hooks/usePeriodOptions';
import { getQuarter } from '../lib/periods';

function ObjectiveForm({ title, departmentId, defaultValues, onSubmit }) {
  const { t } = useTranslation('goals');
  const { formatOwner } = useGoalFormat();
  const form = useForm({ defaultValues });
  const periodOptions = usePeriodOptions(useWatch({ control: form.control, name: 'period' }));
  return (
    <FormScreen title={title} form={form} onSubmit={onSubmit}>
      <TextField
        control={form.control}
        name="title"
        rules={buildRules('ObjectiveCreate', 'title')}
        label={t('objective.title')}
        placeholder={t('objective.titlePlaceholder')}
        hint={t('ownerHint', { owner: formatOwner(departmentId) })}
      />
      <SelectField control={form.control} name="period" label={t('period')} options={periodOptions} />
      <KeyResultFields form={form} />
    </FormScreen>
  );
}

function NewObjectiveForm({ departmentId = null, period }) {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const today = useToday();
  const createObjective = useCreateObjective();
  const [id] = useState(randomUUID);

  async function saveObjective(values) {
    await createObjective.mutateAsync({
      id,
      scope: departmentId ? 'team' : 'company',
      departmentId,
      ...values,
    });
    navigation.popTo('Goals', { departmentId, period: values.period });
  }

  const defaultValues = { title: '', period: period ?? getQuarter(today), keyResults: [NEW_KEY_RESULT] };
  return (
    <ObjectiveForm
      title={t('objective.new')}
      departmentId={departmentId}
      defaultValues={defaultValues}
      onSubmit={saveObjective}
    />
  );
}

function EditObjectiveForm({ objectiveId }) {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const query = useObjective(objectiveId);
  const updateObjective = useUpdateObjective();

  async function saveObjective(values) {
    await updateObjective.mutateAsync({ id: objectiveId, ...values });
    navigation.goBack();
  }

  return (
    <FormLoader title={t('objective.edit')} query={query}>
      {({ departmentId, title, period, keyResults, updatedAt }) => (
        <ObjectiveForm
          title={t('objective.edit')}
          departmentId={departmentId}
          defaultValues={{ title, period, keyResults, updatedAt }}
          onSubmit={saveObjective}
        />
      )}
    </FormLoader>
  );
}

export function ObjectiveFormScreen({ route }) {
  return route.params?.objectiveId ? (
    <EditObjectiveForm {...route.params} />
  ) : (
    <NewObjectiveForm {...route.params} />
  );
}
