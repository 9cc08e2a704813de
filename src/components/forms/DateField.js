import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { convertToCalendarDate } from '../../domain/dates';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../runtime/RuntimeContext';
import { Column, Row } from '../Row';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './SelectField';

function DatePickerButton({ label, mode, value, onPick, ...buttonProps }) {
  const { DatePicker } = useServices();
  const { formatWeekdayDate, formatTime } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  function pickDate(date) {
    setIsOpen(false);
    onPick(dayjs(date));
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value && (isDate ? formatWeekdayDate(value) : formatTime(value))}
        icon={isDate ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <DatePicker
          title={label}
          mode={mode}
          value={dayjs(value ?? undefined).toDate()}
          onPick={pickDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Its form value is a calendar date, or null. */
export function DateField({ control, name, rules, label, hint, isClearable, style, ...buttonProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <FieldFrame ref={ref} label={label} hint={hint} errorMessage={fieldState.error?.message} style={style}>
      <DatePickerButton
        label={label}
        mode="date"
        value={value}
        hasError={fieldState.invalid}
        onPick={(date) => onChange(convertToCalendarDate(date))}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...buttonProps}
      />
    </FieldFrame>
  );
}

/** Its form value is a timestamp, which stays exactly as it was until the member picks a date or time. */
export function DateTimeField({ control, name, rules, label, hint }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules });
  const current = dayjs(value ?? undefined);
  const changeValue = (date, time) =>
    onChange(dayjs(`${convertToCalendarDate(date)}T${time.format('HH:mm')}`).toISOString());
  const sharedProps = { value, hasError: fieldState.invalid };

  return (
    <FieldFrame ref={ref} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Row gap={10}>
        <Column style={{ flex: 3 }}>
          <DatePickerButton
            label={t('dateOf', { label })}
            mode="date"
            onPick={(date) => changeValue(date, current)}
            {...sharedProps}
          />
        </Column>
        <Column style={{ flex: 2 }}>
          <DatePickerButton
            label={t('timeOf', { label })}
            mode="time"
            maxFontSizeMultiplier={1.5}
            onPick={(time) => changeValue(current, time)}
            {...sharedProps}
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}
