import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, FormScreen, FormLoader, SelectField, SwitchField, TextField } from '../../../components';
import { GoalValueField } from '../components/GoalValueField';
import { useCreateKpi, useKpi, useUpdateKpi } from '../hooks/goalQueries';
import { useGoalFormat } from '../hooks/useGoalFormat';

const SOURCES = ['manual', 'hours_logged', 'hours_billed', 'tasks_done', 'done_on_time'];
const NEW_KPI = { name: '', source: 'manual', target: null, unit: '', isLowerBetter: false };

/** Edits `kpi`, or creates one for `departmentId` if `kpi` is undefined. */
function KpiForm({ kpi, departmentId }) {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const { formatOwner } = useGoalFormat();
  const createKpi = useCreateKpi();
  const updateKpi = useUpdateKpi();
  const [newId] = useState(randomUUID);
  const form = useForm({ defaultValues: kpi ?? NEW_KPI });
  const { control } = form;
  const source = useWatch({ control, name: 'source' });

  async function saveKpi({ name, target, unit, isLowerBetter, updatedAt }) {
    const fields = { name, target, isLowerBetter, unit: source === 'manual' ? unit : '' };
    if (kpi) {
      await updateKpi.mutateAsync({ id: kpi.id, updatedAt, ...fields });
      navigation.goBack();
    } else {
      await createKpi.mutateAsync({ id: newId, departmentId, source, ...fields });
      navigation.replace('Kpi', { kpiId: newId });
    }
  }

  return (
    <FormScreen title={t(kpi ? 'kpi.edit' : 'kpi.new')} form={form} onSubmit={saveKpi}>
      <TextField
        control={control}
        name="name"
        rules={buildRules('KpiCreate', 'name')}
        label={t('kpi.name')}
        placeholder={t('kpi.namePlaceholder')}
        hint={t('ownerHint', { owner: formatOwner(departmentId) })}
      />
      <SelectField
        control={control}
        name="source"
        label={t('kpi.source')}
        hint={t(`sourceHints.${source}`)}
        options={SOURCES.map((value) => ({ value, label: t(`sources.${value}`) }))}
        disabled={Boolean(kpi)}
      />
      <GoalValueField control={control} name="target" label={t('keyResult.target')} />
      {source === 'manual' && (
        <TextField
          control={control}
          name="unit"
          rules={buildRules('KpiCreate', 'unit')}
          label={t('keyResult.unit')}
          placeholder={t('unitPlaceholder')}
          autoCapitalize="none"
        />
      )}
      <SwitchField
        control={control}
        name="isLowerBetter"
        label={t('kpi.lowerIsBetter')}
        hint={t('kpi.lowerIsBetterHint')}
      />
    </FormScreen>
  );
}

export function KpiFormScreen({ route }) {
  const { kpiId, departmentId = null } = route.params ?? {};
  const { t } = useTranslation('goals');
  const query = useKpi(kpiId);
  if (!kpiId) {
    return <KpiForm departmentId={departmentId} />;
  }
  return (
    <FormLoader title={t('kpi.edit')} query={query}>
      {(kpi) => <KpiForm kpi={kpi} departmentId={kpi.departmentId} />}
    </FormLoader>
  );
}
