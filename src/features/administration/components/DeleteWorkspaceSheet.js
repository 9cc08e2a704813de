import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AppText, Button, Sheet, showToast } from '../../../components';
import { membershipEnded, useMembership } from '../../../store';
import { useDirectory } from '../../../sync';
import { DeletionForm } from '../../account';
import { deleteWorkspace } from '../api/administrationApi';

export function DeleteWorkspaceSheet({ onClose }) {
  const { t } = useTranslation('administration');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { id, name, memberId } = useMembership();
  const hasColleagues = useDirectory().members.some((member) => member.active && member.id !== memberId);

  function openMembers() {
    onClose();
    navigation.navigate('Members');
  }

  async function submitDeletion(values) {
    await deleteWorkspace(values);
    dispatch(membershipEnded(id));
    showToast(t('deletion.done'));
  }

  return (
    <Sheet title={t('deletion.title')} subtitle={name} onClose={onClose}>
      {hasColleagues ? (
        <>
          <AppText variant="message">{t('errors:workspace_has_members')}</AppText>
          <Button variant="soft" label={t('deletion.openMembers')} onPress={openMembers} />
        </>
      ) : (
        <DeletionForm explanation={t('deletion.explanation')} onSubmit={submitDeletion} />
      )}
    </Sheet>
  );
}
