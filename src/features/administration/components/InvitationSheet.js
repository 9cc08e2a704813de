import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Sheet, showToast, SubmitButton } from '../../../components';
import { useIsOnline } from '../../../store';
import { useUpdateInvitation } from '../hooks/useAdministration';
import { DepartmentField, RoleField } from './fields';

export function InvitationSheet({ invitation, onClose }) {
  const { t } = useTranslation('administration');
  const isOnline = useIsOnline();
  const updateInvitation = useUpdateInvitation();
  const { id, email, role, departmentId, updatedAt } = invitation;
  const form = useForm({ defaultValues: { role, departmentId, updatedAt } });

  async function saveInvitation(values) {
    await updateInvitation.mutateAsync({ id, ...values });
    showToast(t('saved'));
    onClose();
  }

  return (
    <Sheet title={t('invitations.editTitle')} subtitle={email} onClose={onClose}>
      <RoleField control={form.control} />
      <DepartmentField control={form.control} />
      <SubmitButton form={form} onSubmit={saveInvitation} label={t('save')} disabled={!isOnline} />
    </Sheet>
  );
}
