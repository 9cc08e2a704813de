import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildRules,
  DateField,
  FormScreen,
  IconTile,
  SelectField,
  showToast,
  TextField,
} from '../../../components';
import { useToday } from '../../../store';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useCreateEvent } from '../hooks/useCalendarMutations';
import { ABSENCE_TYPE_ICONS } from '../lib/appearance';
import { countDays } from '../lib/periods';

/** Requests an absence, which starts on the optional `date` parameter by default. */
export function AbsenceFormScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const { formatAbsenceError } = useCalendarFormat();
  const today = useToday();
  const date = route.params?.date ?? today;
  const { mutateAsync: createEvent } = useCreateEvent();
  const [id] = useState(randomUUID);
  const form = useForm({
    defaultValues: { absenceType: 'vacation', startDate: date, endDate: date, notes: '' },
  });
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const dayCount = countDays({ startDate, endDate });
  const typeOptions = Object.entries(ABSENCE_TYPE_ICONS).map(([value, icon]) => ({
    value,
    label: t(`absenceTypes.${value}`),
    leading: <IconTile icon={icon} tone="violet" />,
  }));

  function moveEndDate({ target: { value: newStartDate } }) {
    const currentEndDate = form.getValues('endDate');
    form.setValue('endDate', newStartDate > currentEndDate ? newStartDate : currentEndDate, {
      shouldValidate: true,
    });
  }

  const validateEndDate = (value, values) => value >= values.startDate || t('errors:before_start');

  async function requestAbsence(values) {
    try {
      await createEvent({ id, kind: 'absence', ...values });
    } catch (error) {
      if (error.code !== 'absence_overlap') {
        throw error;
      }
      form.setError('endDate', { message: formatAbsenceError(error) });
      return;
    }
    showToast(t('absence.requested'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('absence.request')}
      form={form}
      submitLabel={t('absence.send')}
      onSubmit={requestAbsence}
    >
      <SelectField control={control} name="absenceType" label={t('absence.type')} options={typeOptions} />
      <DateField
        control={control}
        name="startDate"
        label={t('absence.firstDay')}
        rules={{ onChange: moveEndDate }}
      />
      <DateField
        control={control}
        name="endDate"
        label={t('absence.lastDay')}
        hint={dayCount > 0 && t('absence.calendarDays', { count: dayCount })}
        rules={{ validate: validateEndDate }}
      />
      <TextField
        control={control}
        name="notes"
        label={t('absence.note')}
        placeholder={t('optional')}
        hint={t('absence.privacyHint')}
        rules={buildRules('AbsenceCreate', 'notes')}
        multiline
      />
    </FormScreen>
  );
}
