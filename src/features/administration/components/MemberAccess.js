import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Column,
  Divider,
  Notice,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../../components';
import { useIsOnline } from '../../../store';
import { useUpdateMember } from '../hooks/useAdministration';
import { ReassignTasksSheet } from './ReassignTasksSheet';

/** Deactivates or reactivates `member` at once, and passes the saved record to `onSaved`. */
export function MemberAccess({ member, version, onSaved }) {
  const { t } = useTranslation('administration');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const updateMember = useUpdateMember(member.id);
  const [isReassigning, setIsReassigning] = useState(false);

  async function saveAccess(active) {
    try {
      const savedMember = await updateMember.mutateAsync({ active, updatedAt: version });
      onSaved(savedMember);
      if (!active && savedMember.openTaskCount > 0) {
        setIsReassigning(true);
      } else {
        showToast(active ? t('access.reactivated') : t('access.deactivated'));
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function confirmAndDeactivate() {
    const isConfirmed = await confirm({
      title: t('access.confirmTitle', { name: member.name }),
      message: t('access.confirmMessage'),
      confirmLabel: t('access.confirm'),
    });
    if (isConfirmed) {
      await saveAccess(false);
    }
  }

  return (
    <>
      <Divider />
      <Column gap={2}>
        <AppText role="heading" variant="label">
          {t('access.title')}
        </AppText>
        <AppText color="muted">{member.active ? t('access.isActive') : t('access.isInactive')}</AppText>
      </Column>
      {!member.active && member.openTaskCount > 0 && (
        <Notice
          message={t('reassignment.notice', { count: member.openTaskCount })}
          actions={isOnline ? [{ label: t('reassignment.open'), onPress: () => setIsReassigning(true) }] : []}
        />
      )}
      <Button
        variant="soft"
        icon={member.active ? UserX : UserCheck}
        label={member.active ? t('access.deactivate') : t('access.reactivate')}
        disabled={!isOnline}
        isLoading={updateMember.isPending}
        onPress={member.active ? confirmAndDeactivate : () => saveAccess(true)}
      />
      {isReassigning && <ReassignTasksSheet member={member} onClose={() => setIsReassigning(false)} />}
    </>
  );
}
