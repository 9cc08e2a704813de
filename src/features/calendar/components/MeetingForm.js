import Repeat from 'lucide-react-native/icons/repeat';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildRules,
  DateField,
  DateTimeField,
  FormScreen,
  Notice,
  SelectField,
  TextField,
} from '../../../components';
import { getMovedEnd } from '../lib/meetingTimes';
import { AttendeesField } from './AttendeesField';

const REPEATS = ['never', 'daily', 'weekdays', 'weekly'];

function RepeatFields({ control, repeat }) {
  const { t } = useTranslation('calendar');
  return (
    <>
      <SelectField
        control={control}
        name="repeat"
        label={t('meeting.repeat')}
        options={REPEATS.map((value) => ({ value, label: t(`repeats.${value}`) }))}
      />
      {repeat !== 'never' && (
        <DateField
          control={control}
          name="repeatUntil"
          label={t('meeting.repeatUntil')}
          placeholder={t('meeting.noLastDate')}
          isClearable
        />
      )}
    </>
  );
}

export function MeetingForm({ eventId, organiserId, scope, defaultValues, ...screenProps }) {
  const { t } = useTranslation('calendar');
  const form = useForm({ defaultValues });
  const { control } = form;
  const repeat = useWatch({ control, name: 'repeat' });
  const restartsSeries = scope === 'all' && repeat !== defaultValues.repeat;
  const previousStartRef = useRef(defaultValues.start);

  function moveEnd({ target: { value: newStart } }) {
    const end = getMovedEnd({ start: previousStartRef.current, end: form.getValues('end') }, newStart);
    previousStartRef.current = newStart;
    form.setValue('end', end, { shouldValidate: true });
  }

  const validateEnd = (end, { start }) =>
    Date.parse(end) > Date.parse(start) || t('meeting.endNotAfterStart');

  return (
    <FormScreen form={form} {...screenProps}>
      {defaultValues.repeat !== 'never' && (
        <Notice
          icon={restartsSeries ? undefined : Repeat}
          message={t(restartsSeries ? 'meeting.restartsSeries' : `seriesScopeHints.${scope}`)}
        />
      )}
      <TextField
        control={control}
        name="title"
        label={t('meeting.title')}
        placeholder={t('meeting.titlePlaceholder')}
        rules={buildRules('MeetingCreate', 'title')}
      />
      <DateTimeField
        control={control}
        name="start"
        label={t('meeting.start')}
        rules={{ onChange: moveEnd }}
      />
      <DateTimeField
        control={control}
        name="end"
        label={t('meeting.end')}
        rules={{ validate: validateEnd }}
      />
      <AttendeesField control={control} eventId={eventId} organiserId={organiserId} />
      {scope !== 'occurrence' && <RepeatFields control={control} repeat={repeat} />}
      <TextField
        control={control}
        name="notes"
        label={t('meeting.notes')}
        placeholder={t('meeting.notesPlaceholder')}
        rules={buildRules('MeetingCreate', 'notes')}
        multiline
      />
    </FormScreen>
  );
}
