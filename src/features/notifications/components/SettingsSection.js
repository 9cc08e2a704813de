import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '../../../components';
import { useIsPermissionRefused } from '../hooks/useNotifications';

export function SettingsSection() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const isRefused = useIsPermissionRefused();
  return (
    <>
      <SectionHeader variant="overline" title={t('title')} />
      <RowGroup>
        <ListRow
          icon={Bell}
          tone="amber"
          title={t('settings.title')}
          subtitle={isRefused ? t('permission.title') : t('settings.summary')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
    </>
  );
}
