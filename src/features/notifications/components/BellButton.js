import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountBadge, IconButton } from '../../../components';
import { useUnreadCount } from '../hooks/useNotifications';

export function BellButton() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('titleWithUnread', { unreadCount }) : t('title')}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: 2, right: 0 } });
