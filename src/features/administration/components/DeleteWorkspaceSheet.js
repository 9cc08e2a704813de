import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  AppText,
  buildRules,
  Button,
  PasswordField,
  Sheet,
  showToast,
  SubmitButton,
} from '../../../components';
import { membershipEnded, useIsOnline, useMembership } from '../../../store';
import { useDirectory } from '../../../sync';
import { deleteWorkspace } from '../api/administrationApi';

function DeletionForm({ workspaceId }) {
  const { t } = useTranslation('administration');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { currentPassword: '' } });

  async function submitDeletion(values) {
    await deleteWorkspace(values);
    dispatch(membershipEnded(workspaceId));
    showToast(t('deletion.done'));
  }

  return (
    <>
      <AppText variant="message">{t('deletion.explanation')}</AppText>
      <PasswordField
        control={form.control}
        name="currentPassword"
        rules={buildRules('WorkspaceDeletion', 'currentPassword')}
        label={t('account:currentPassword')}
        autoComplete="current-password"
      />
      <SubmitButton
        form={form}
        onSubmit={submitDeletion}
        variant="danger"
        label={t('account:deletion.confirm')}
        disabled={!isOnline}
      />
    </>
  );
}

export function DeleteWorkspaceSheet({ onClose }) {
  const { t } = useTranslation('administration');
  const navigation = useNavigation();
  const { id, name, memberId } = useMembership();
  const hasColleagues = useDirectory().members.some((member) => member.active && member.id !== memberId);

  function openMembers() {
    onClose();
    navigation.navigate('Members');
  }

  return (
    <Sheet title={t('deletion.title')} subtitle={name} onClose={onClose}>
      {hasColleagues ? (
        <>
          <AppText variant="message">{t('errors:workspace_has_members')}</AppText>
          <Button variant="soft" label={t('deletion.openMembers')} onPress={openMembers} />
        </>
      ) : (
        <DeletionForm workspaceId={id} />
      )}
    </Sheet>
  );
}
