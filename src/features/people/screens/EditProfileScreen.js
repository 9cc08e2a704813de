import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { buildRules, FeatureSlot, FormLoader, FormScreen, showToast, TextField } from '../../../components';
import { useMembership } from '../../../store';
import { useMemberForEditing, useUpdateProfile } from '../hooks/useMembers';

function ProfileForm({ member }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const updateProfile = useUpdateProfile();
  const { name, position, phone, updatedAt } = member;
  const form = useForm({ defaultValues: { name, position: position ?? '', phone: phone ?? '', updatedAt } });

  async function saveProfile(values) {
    await updateProfile.mutateAsync({
      ...values,
      position: values.position.trim() || null,
      phone: values.phone.trim() || null,
    });
    showToast(t('profileSaved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('editProfile')} form={form} onSubmit={saveProfile}>
      <FeatureSlot name="profileFormFields" memberId={member.id} />
      <TextField
        control={form.control}
        name="name"
        rules={buildRules('ProfileUpdate', 'name')}
        label={t('name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="position"
        rules={buildRules('ProfileUpdate', 'position')}
        label={t('position')}
      />
      <TextField
        control={form.control}
        name="phone"
        rules={buildRules('ProfileUpdate', 'phone')}
        label={t('phone')}
        hint={t('phoneHint')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
    </FormScreen>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation('people');
  const query = useMemberForEditing(useMembership().memberId);
  return (
    <FormLoader title={t('editProfile')} query={query}>
      {(member) => <ProfileForm member={member} />}
    </FormLoader>
  );
}
