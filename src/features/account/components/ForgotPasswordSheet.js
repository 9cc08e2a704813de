import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  buildRules,
  createSubmitHandler,
  EmptyState,
  Sheet,
  SubmitButton,
  TextField,
} from '../../../components';
import { requestPasswordReset } from '../api/accountApi';

export function ForgotPasswordSheet({ initialEmail, onClose }) {
  const { t, i18n } = useTranslation('account');
  const form = useForm({ defaultValues: { email: initialEmail } });
  const [requestedEmail, setRequestedEmail] = useState(null);

  async function requestLink({ email }) {
    await requestPasswordReset({ email, locale: i18n.language });
    setRequestedEmail(email.trim());
  }

  return (
    <Sheet title={t('reset.title')} onClose={onClose}>
      {requestedEmail ? (
        <>
          <EmptyState
            icon={MailCheck}
            title={t('reset.sentTitle')}
            message={t('reset.sentMessage', { email: requestedEmail })}
          />
          <Button label={t('done')} onPress={onClose} />
        </>
      ) : (
        <>
          <AppText variant="message">{t('reset.explanation')}</AppText>
          <TextField
            control={form.control}
            name="email"
            rules={buildRules('PasswordResetRequest', 'email', { isRequired: true })}
            label={t('reset.email')}
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={createSubmitHandler(form, requestLink)}
          />
          <SubmitButton form={form} onSubmit={requestLink} label={t('reset.send')} />
        </>
      )}
    </Sheet>
  );
}
