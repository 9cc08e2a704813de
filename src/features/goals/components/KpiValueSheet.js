import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, Sheet, SubmitButton } from '../../../components';
import { useToday } from '../../../store';
import { useSetKpiValue } from '../hooks/goalQueries';
import { GoalValueField } from './GoalValueField';

/** Edits `point` of the history of `kpi`, or adds one if `point` is undefined. */
export function KpiValueSheet({ kpi, point, onClose }) {
  const { t } = useTranslation('goals');
  const setKpiValue = useSetKpiValue();
  const today = useToday();
  const form = useForm({ defaultValues: point ?? { value: null, date: today } });

  async function saveValue(values) {
    await setKpiValue.mutateAsync({ kpiId: kpi.id, previousDate: point?.date, ...values });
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
