import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildRules,
  DateField,
  FormLoader,
  FormScreen,
  IconTile,
  Notice,
  SelectField,
  showToast,
  TextField,
} from '../../../components';
import { useToday } from '../../../store';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useCreateEvent, useUpdateAbsence } from '../hooks/useCalendarMutations';
import { useCalendarEvent } from '../hooks/useCalendarQueries';
import { ABSENCE_TYPE_ICONS } from '../lib/appearance';
import { countDays } from '../lib/periods';

function AbsenceForm({ defaultValues, onSave, successMessage, notice, ...screenProps }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { formatAbsenceError } = useCalendarFormat();
  const form = useForm({ defaultValues });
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

  async function saveAbsence(values) {
    try {
      await onSave(values);
    } catch (error) {
      if (error.code !== 'absence_overlap') {
        throw error;
      }
      form.setError('endDate', { message: formatAbsenceError(error) });
      return;
    }
    showToast(successMessage);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} onSubmit={saveAbsence} {...screenProps}>
      {notice && <Notice message={notice} />}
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

function NewAbsenceForm({ date }) {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const { mutateAsync: createEvent } = useCreateEvent();
  const [id] = useState(randomUUID);
  return (
    <AbsenceForm
      title={t('absence.request')}
      submitLabel={t('absence.send')}
      successMessage={t('absence.requested')}
      defaultValues={{ absenceType: 'vacation', startDate: date ?? today, endDate: date ?? today, notes: '' }}
      onSave={(values) => createEvent({ id, kind: 'absence', ...values })}
    />
  );
}

function EditAbsenceForm({ initialAbsence }) {
  const { t } = useTranslation('calendar');
  const { mutateAsync: updateAbsence } = useUpdateAbsence();
  const [{ id, updatedAt, absenceStatus, absenceType, startDate, endDate, notes }] = useState(initialAbsence);
  return (
    <AbsenceForm
      title={t('absence.edit')}
      notice={absenceStatus !== 'requested' && t(`absence.editNotices.${absenceStatus}`)}
      successMessage={t('absence.saved')}
      defaultValues={{ absenceType, startDate, endDate, notes }}
      onSave={(values) => updateAbsence({ eventId: id, updatedAt, ...values })}
    />
  );
}

function AbsenceLoader({ eventId }) {
  const { t } = useTranslation('calendar');
  return (
    <FormLoader title={t('absence.edit')} query={useCalendarEvent(eventId)}>
      {(absence) => <EditAbsenceForm initialAbsence={absence} />}
    </FormLoader>
  );
}

/** Edits the absence `eventId`, or requests an absence that starts on the optional `date`. */
export function AbsenceFormScreen({ route }) {
  const { eventId, date } = route.params ?? {};
  return eventId ? <AbsenceLoader eventId={eventId} /> : <NewAbsenceForm date={date} />;
}
