import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, FormLoader, FormScreen, SectionHeader, TextField } from '../../../components';
import { PartyFields } from '../../invoices';
import { useClient, useSaveClient } from '../hooks/useClients';

function ClientForm({ client }) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const [newId] = useState(randomUUID);
  const { mutateAsync: saveClient } = useSaveClient();
  const {
    id = newId,
    updatedAt,
    name = '',
    notes = '',
    legalName = '',
    taxId = '',
    address = '',
  } = client ?? {};
  const form = useForm({ defaultValues: { id, updatedAt, name, notes, legalName, taxId, address } });
  const { control } = form;

  async function submitClient(values) {
    await saveClient(values);
    if (client) {
      navigation.goBack();
    } else {
      navigation.replace('Client', { clientId: id });
    }
  }

  return (
    <FormScreen title={client ? t('editClient') : t('newClient')} form={form} onSubmit={submitClient}>
      <TextField
        control={control}
        name="name"
        label={t('name')}
        rules={buildRules('ClientCreate', 'name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="notes"
        label={t('notes')}
        rules={buildRules('ClientCreate', 'notes')}
        multiline
      />
      <SectionHeader variant="overline" title={t('billingDetails')} />
      <PartyFields control={control} schemaName="ClientCreate" legalNameHint={t('legalNameHint')} />
    </FormScreen>
  );
}

/** Edits `clientId`, or creates a client without it. */
export function ClientFormScreen({ route }) {
  const clientId = route.params?.clientId;
  const { t } = useTranslation('clients');
  const query = useClient(clientId);
  return clientId ? (
    <FormLoader title={t('editClient')} query={query}>
      {(client) => <ClientForm client={client} />}
    </FormLoader>
  ) : (
    <ClientForm />
  );
}
