import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../../components';
import { useRole } from '../../../store';

/** The drawer hides these screens, but a link or a demotion can still leave another role on one. */
export function restrictToAdmins(AdminScreen) {
  return function RestrictedScreen(screenProps) {
    const { t } = useTranslation('administration');
    const { isAdmin } = useRole();
    return isAdmin ? (
      <AdminScreen {...screenProps} />
    ) : (
      <Screen title={t('title')}>
        <EmptyState icon={ShieldCheck} title={t('restricted.title')} message={t('restricted.message')} />
      </Screen>
    );
  };
}
