import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, buildRules, PasswordField, SubmitButton } from '../../../components';
import { useIsOnline } from '../../../store';

/** Confirms a permanent deletion with the account's password. `onSubmit` receives `{currentPassword}`. */
export function DeletionForm({ explanation, onSubmit }) {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { currentPassword: '' } });
  return (
    <>
      <AppText variant="message">{explanation}</AppText>
      <PasswordField
        control={form.control}
        name="currentPassword"
        rules={buildRules('AccountDeletion', 'currentPassword')}
        label={t('currentPassword')}
        autoComplete="current-password"
      />
      <SubmitButton
        form={form}
        onSubmit={onSubmit}
        variant="danger"
        label={t('deletion.confirm')}
        disabled={!isOnline}
      />
    </>
  );
}
