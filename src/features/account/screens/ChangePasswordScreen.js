import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../../api/fieldLimits.json';
import { AppText, buildRules, FormScreen, PasswordField, showToast } from '../../../components';
import { changePassword } from '../api/accountApi';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('account');
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });

  async function savePassword(values) {
    await changePassword(values);
    showToast(t('password.done'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('password.title')} form={form} onSubmit={savePassword}>
      <AppText>{t('password.explanation')}</AppText>
      <PasswordField
        control={form.control}
        name="currentPassword"
        rules={buildRules('PasswordChange', 'currentPassword')}
        label={t('currentPassword')}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        rules={buildRules('PasswordChange', 'newPassword')}
        label={t('password.new')}
        hint={t('validation.minLength', { count: fieldLimits.PasswordChange.newPassword.minLength })}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
