import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, buildRules, PasswordField, Sheet, showToast, SubmitButton } from '../../../components';
import { useRuntime } from '../../../runtime';
import { useIsOnline } from '../../../store';
import { deleteAccount } from '../api/accountApi';

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation('account');
  const { forgetAccount } = useRuntime();
  const session = useSelector((state) => state.session);
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { currentPassword: '' } });

  async function submitDeletion(values) {
    await deleteAccount(values);
    await forgetAccount(session);
    showToast(t('deletion.done'));
  }

  return (
    <Sheet title={t('deletion.title')} subtitle={session.email} onClose={onClose}>
      <AppText variant="message">{t('deletion.explanation')}</AppText>
      <PasswordField
        control={form.control}
        name="currentPassword"
        rules={buildRules('AccountDeletion', 'currentPassword')}
        label={t('currentPassword')}
        autoComplete="current-password"
      />
      <SubmitButton
        form={form}
        onSubmit={submitDeletion}
        variant="danger"
        label={t('deletion.confirm')}
        disabled={!isOnline}
      />
    </Sheet>
  );
}
