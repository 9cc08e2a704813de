import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, Sheet, SubmitButton } from '../../../components';
import { useToday } from '../../../store/hooks';
import { useSetKpiValue } from '../hooks/goalQueries';
import { GoalValueField } from './GoalValueField';

export function KpiValueSheet({ kpi, onClose }) {
  const { t } = useTranslation('goals');
  const setKpiValue = useSetKpiValue();
  const form = useForm({ defaultValues: { value: null, date: useToday() } });

  async function saveValue(values) {
    await setKpiValue.mutateAsync({ kpiId: kpi.id, ...values });
    onClose();
  }

  return (
    <Sheet title={kpi.name} onClose={onClose}>
      <GoalValueField control={form.control} name="value" label={t('kpi.value')} />
      <DateField control={form.control} name="date" label={t('kpi.date')} hint={t('kpi.dateHint')} />
      <SubmitButton form={form} onSubmit={saveValue} label={t('save')} />
    </Sheet>
  );
}
