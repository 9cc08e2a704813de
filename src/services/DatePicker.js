import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '../components';
import { INTL_LOCALES } from '../i18n/useFormat';
import { useTheme } from '../theme';

const MONDAY = 1;

export function AndroidDateDialog({ mode, value, onPick, onClose }) {
  // The library reopens its dialog whenever a prop changes, so the element is created once.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode={mode}
      value={value}
      is24Hour
      firstDayOfWeek={MONDAY}
      onValueChange={(_event, date) => onPick(date)}
      onDismiss={onClose}
    />
  ));
  return dialog;
}

export function IosDateSheet({ title, mode, value, onPick, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Sheet title={title} onClose={onClose} enableContentPanningGesture={false}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={draftValue}
        locale={INTL_LOCALES[i18n.language]}
        accentColor={colors.brandText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setDraftValue(date)}
        style={styles.picker}
      />
      <Button label={t('done')} onPress={() => onPick(draftValue)} />
    </Sheet>
  );
}

/** Open while mounted. Props: `title`, `mode` ("date" or "time"), `value` (Date), `onPick`, `onClose`. */
export const DatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosDateSheet;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
