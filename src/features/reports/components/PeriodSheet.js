import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, DateField, Row, Sheet, SubmitButton } from '../../../components';
import { useToday } from '../../../store';
import { getPresetPeriod, PERIOD_PRESETS } from '../lib/periods';

/** Edits `period`, and closes once `onSubmit(period)` succeeds. `extraPresets` are `{label, period}`. */
export function PeriodSheet({
  period,
  extraPresets = [],
  submitLabel,
  disabled,
  onSubmit,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation('reports');
  const today = useToday();
  const form = useForm({ defaultValues: { periodFrom: period.periodFrom, periodTo: period.periodTo } });
  const { periodFrom, periodTo } = useWatch({ control: form.control });
  const presets = [
    ...extraPresets,
    ...PERIOD_PRESETS.map((name) => ({
      label: t(`period.presets.${name}`),
      period: getPresetPeriod(name, today),
    })),
  ];
  const validateEnd = (value, values) => value >= values.periodFrom || t('errors:before_start');

  async function submitPeriod(values) {
    await onSubmit(values);
    onClose();
  }

  return (
    <Sheet title={t('period.title')} onClose={onClose} {...sheetProps}>
      <Row wrap style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            isOnSurface
            label={preset.label}
            isSelected={preset.period.periodFrom === periodFrom && preset.period.periodTo === periodTo}
            onPress={() => form.reset(preset.period)}
          />
        ))}
      </Row>
      <DateField
        control={form.control}
        name="periodFrom"
        rules={{ deps: 'periodTo' }}
        label={t('period.from')}
      />
      <DateField
        control={form.control}
        name="periodTo"
        rules={{ validate: validateEnd }}
        label={t('period.to')}
      />
      <SubmitButton
        form={form}
        onSubmit={submitPeriod}
        label={submitLabel ?? t('period.apply')}
        disabled={disabled}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ presets: { rowGap: 0 } });
