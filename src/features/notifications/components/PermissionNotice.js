import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useServices } from '../../../runtime';
import { useMemberValue } from '../../../store';
import { HAS_ASKED_KEY } from '../hooks/useDeviceSetup';
import { useIsPermissionRefused } from '../hooks/useNotifications';

export function PermissionNotice({ onHide }) {
  const { t } = useTranslation('notifications');
  const { pushGateway } = useServices();
  const isRefused = useIsPermissionRefused();
  const [hasAsked] = useMemberValue(HAS_ASKED_KEY, false);
  const actions = [
    { label: t('permission.openSettings'), onPress: () => pushGateway.openSettings() },
    ...(onHide ? [{ label: t('permission.hide'), onPress: onHide }] : []),
  ];

  return (
    hasAsked &&
    isRefused && (
      <Notice
        icon={BellOff}
        title={t('permission.title')}
        message={t('permission.message')}
        actions={actions}
      />
    )
  );
}

/** A member who wants no notifications can hide the notice here. It stays in Settings. */
export function MyDayPermissionNotice() {
  const [isHidden, setIsHidden] = useMemberValue('isNotificationNoticeHidden', false);
  return !isHidden && <PermissionNotice onHide={() => setIsHidden(true)} />;
}
