import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Input, Sheet } from '../../src/components';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Stands in for the system's date and time picker with a typed value. */
export function BrowserDatePicker({ title, mode, value, onPick, onClose }) {
  const { t } = useTranslation();
  const parts = { date: dayjs(value).format(FORMATS.date), time: dayjs(value).format(FORMATS.time) };
  const [text, setText] = useState(parts[mode]);
  const { date, time } = { ...parts, [mode]: text };
  const pickedValue = dayjs(`${date}T${time}`);

  return (
    <Sheet title={title} onClose={onClose}>
      <Input aria-label={FORMATS[mode]} placeholder={FORMATS[mode]} value={text} onChangeText={setText} />
      <Button
        label={t('done')}
        disabled={!pickedValue.isValid()}
        onPress={() => onPick(pickedValue.toDate())}
      />
    </Sheet>
  );
}
