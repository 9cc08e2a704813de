import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, useConfirm } from '../../../components';
import { useRuntime } from '../../../runtime';
import { selectPendingMutations } from '../../../sync';

export function SignOutButton() {
  const { t } = useTranslation('auth');
  const confirm = useConfirm();
  const { signOut } = useRuntime();
  const pendingCount = useSelector((state) => selectPendingMutations(state).length);

  async function confirmAndSignOut() {
    const isConfirmed =
      pendingCount === 0 ||
      (await confirm({
        title: t('signOutWarning.title', { count: pendingCount }),
        message: t('signOutWarning.message'),
        confirmLabel: t('signOutWarning.confirm'),
      }));
    if (isConfirmed) {
      await signOut();
    }
  }

  return <Button variant="soft" icon={LogOut} label={t('signOut')} onPress={confirmAndSignOut} />;
}
