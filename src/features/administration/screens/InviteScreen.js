import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, FormLoader, FormScreen, showToast, TextField } from '../../../components';
import { useDirectory } from '../../../sync';
import { DepartmentField, LanguageField, RoleField } from '../components/fields';
import { useCreateInvitation, useWorkspace } from '../hooks/useAdministration';

function InvitationForm({ departmentId, locale }) {
  const { t } = useTranslation('administration');
  const navigation = useNavigation();
  const createInvitation = useCreateInvitation();
  const [id] = useState(randomUUID);
  const form = useForm({ defaultValues: { email: '', role: 'member', departmentId, locale } });

  async function sendInvitation(values) {
    const { email } = await createInvitation.mutateAsync({ id, ...values });
    showToast(t('invitations.sent', { email }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('invitations.formTitle')}
      form={form}
      onSubmit={sendInvitation}
      submitLabel={t('invitations.send')}
    >
      <TextField
        control={form.control}
        name="email"
        rules={buildRules('InvitationCreate', 'email', { isRequired: true })}
        label={t('people:email')}
        hint={t('invitations.emailHint')}
        keyboardType="email-address"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleField control={form.control} />
      <DepartmentField control={form.control} />
      <LanguageField control={form.control} name="locale" label={t('invitations.language')} />
    </FormScreen>
  );
}

export function InviteScreen({ route }) {
  const { t } = useTranslation('administration');
  const { departments } = useDirectory();
  const departmentId = route.params?.departmentId ?? (departments.length === 1 ? departments[0].id : null);
  return (
    <FormLoader title={t('invitations.formTitle')} query={useWorkspace()}>
      {(workspace) => <InvitationForm departmentId={departmentId} locale={workspace.defaultLocale} />}
    </FormLoader>
  );
}
