import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildRules,
  FormLoader,
  FormScreen,
  NumberField,
  SectionHeader,
  showToast,
  TextField,
} from '../../../components';
import { PartyFields } from '../components/PartyFields';
import { useBillingSettings, useUpdateBillingSettings } from '../hooks/useInvoices';

const SCHEMA_NAME = 'BillingSettingsUpdate';

function BillingSettingsForm({ settings }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { mutateAsync: saveSettings } = useUpdateBillingSettings();
  const { canEditStartingNumber, nextNumber, taxRate, ...editableSettings } = settings;
  const form = useForm({
    defaultValues: { ...editableSettings, taxRate: taxRate === null ? null : Number(taxRate) },
  });
  const { control } = form;
  const getFieldProps = (name, ruleOptions) => ({
    control,
    name,
    label: t(`settings.${name}`),
    rules: buildRules(SCHEMA_NAME, name, ruleOptions),
  });
  const getIntegerFieldProps = (name) => ({
    ...getFieldProps(name, { isRequired: true, maxFractionDigits: 0 }),
    keyboardType: 'number-pad',
  });

  async function submitSettings(values) {
    await saveSettings(values);
    showToast(t('settings.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('settings.title')} form={form} onSubmit={submitSettings}>
      <SectionHeader variant="overline" title={t('seller')} />
      <PartyFields control={control} schemaName={SCHEMA_NAME} legalNameHint={t('settings.legalNameHint')} />
      <TextField {...getFieldProps('bankName')} />
      <TextField {...getFieldProps('bankAccount')} autoCapitalize="characters" autoCorrect={false} />
      <SectionHeader variant="overline" title={t('settings.terms')} />
      <NumberField {...getFieldProps('taxRate', { maxFractionDigits: 2 })} hint={t('settings.taxRateHint')} />
      <NumberField {...getIntegerFieldProps('paymentTermDays')} />
      <NumberField
        {...getIntegerFieldProps('startingNumber')}
        readOnly={!canEditStartingNumber}
        hint={
          canEditStartingNumber
            ? t('settings.startingNumberHint')
            : t('settings.nextNumber', { number: nextNumber })
        }
      />
    </FormScreen>
  );
}

export function BillingSettingsScreen() {
  const { t } = useTranslation('invoices');
  const query = useBillingSettings();
  return (
    <FormLoader title={t('settings.title')} query={query}>
      {(settings) => <BillingSettingsForm settings={settings} />}
    </FormLoader>
  );
}
