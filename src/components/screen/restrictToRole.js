import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useRole } from '../../store';
import { EmptyState } from '../states/EmptyState';
import { Screen } from './Screen';

// Other roles see no button to these screens, but a link or a demotion can still leave them on one.
function restrictToRole(minimumRole, AllowedScreen) {
  return function RestrictedScreen(screenProps) {
    const { t } = useTranslation();
    const { isAdmin, isManager } = useRole();
    if (minimumRole === 'admin' ? isAdmin : isManager) {
      return <AllowedScreen {...screenProps} />;
    }
    return (
      <Screen title={t('restricted.title')}>
        <EmptyState
          icon={ShieldCheck}
          title={t(`restricted.${minimumRole}.title`)}
          message={t(`restricted.${minimumRole}.message`)}
        />
      </Screen>
    );
  };
}

export const restrictToAdmins = (AdminScreen) => restrictToRole('admin', AdminScreen);
export const restrictToManagers = (ManagerScreen) => restrictToRole('manager', ManagerScreen);
