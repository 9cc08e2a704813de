import { useTranslation } from 'react-i18next';

import { buildRules, TextField } from '../../../components';

/** The fields that name a seller or a buyer on an invoice, with the limits of `schemaName`. */
export function PartyFields({ control, schemaName, legalNameHint }) {
  const { t } = useTranslation('invoices');
  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`party.${name}`),
    rules: buildRules(schemaName, name),
  });
  return (
    <>
      <TextField {...getFieldProps('legalName')} hint={legalNameHint} />
      <TextField {...getFieldProps('taxId')} autoCapitalize="characters" autoCorrect={false} />
      <TextField {...getFieldProps('address')} multiline />
    </>
  );
}
