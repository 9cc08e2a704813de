import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, ErrorState, FormScreen, QueryView, Screen, TextField } from '../../../components';
import { useContacts, useSaveContact } from '../hooks/useClients';

const convertBlankToNull = (text) => text?.trim() || null;

function ContactForm({ clientId, contact }) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const [newId] = useState(randomUUID);
  const { mutateAsync: saveContact } = useSaveContact();
  const form = useForm({
    defaultValues: contact ?? { id: newId, clientId, name: '', position: '', phone: '', email: '' },
  });
  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`contacts.fields.${name}`),
    rules: buildRules('ContactCreate', name),
  });

  async function submitContact(values) {
    const [position, phone, email] = [values.position, values.phone, values.email].map(convertBlankToNull);
    await saveContact({ ...values, position, phone, email });
    navigation.goBack();
  }

  return (
    <FormScreen title={contact ? t('contacts.edit') : t('contacts.new')} form={form} onSubmit={submitContact}>
      <TextField {...getFieldProps('name')} autoCapitalize="words" />
      <TextField {...getFieldProps('position')} />
      <TextField {...getFieldProps('phone')} keyboardType="phone-pad" />
      <TextField
        {...getFieldProps('email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

/** Edits `contactId`, or adds a contact to `clientId` without it. */
export function ContactFormScreen({ route }) {
  const { clientId, contactId } = route.params;
  const { t } = useTranslation('clients');
  const query = useContacts(clientId);
  const contact = query.data?.find(({ id }) => id === contactId);
  return !contactId || contact ? (
    <ContactForm clientId={clientId} contact={contact} />
  ) : (
    <Screen title={t('contacts.edit')}>
      <QueryView query={query}>{() => <ErrorState error={{ code: 'not_found' }} />}</QueryView>
    </Screen>
  );
}
