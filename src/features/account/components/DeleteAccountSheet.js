import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Sheet, showToast } from '../../../components';
import { useRuntime } from '../../../runtime';
import { deleteAccount } from '../api/accountApi';
import { DeletionForm } from './DeletionForm';

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation('account');
  const { forgetAccount } = useRuntime();
  const session = useSelector((state) => state.session);

  async function submitDeletion(values) {
    await deleteAccount(values);
    await forgetAccount(session);
    showToast(t('deletion.done'));
  }

  return (
    <Sheet title={t('deletion.title')} subtitle={session.email} onClose={onClose}>
      <DeletionForm explanation={t('deletion.explanation')} onSubmit={submitDeletion} />
    </Sheet>
  );
}
