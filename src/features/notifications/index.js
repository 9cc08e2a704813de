import { BellButton } from './components/BellButton';
import { MyDayPermissionNotice } from './components/PermissionNotice';
import { PushListener } from './components/PushListener';
import { SettingsSection } from './components/SettingsSection';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

export { useTargetNavigation } from './hooks/useTargetNavigation';

export const notificationsFeature = {
  // After the other header actions of My Day, so that the bell is the last.
  order: 95,
  screens: { Notifications: NotificationsScreen, NotificationSettings: NotificationSettingsScreen },
  slots: {
    myDayActions: BellButton,
    myDayNotices: MyDayPermissionNotice,
    settingsSections: SettingsSection,
    workspaceOverlay: PushListener,
  },
};
