import Settings from 'lucide-react-native/icons/settings';

import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature = {
  order: 99,
  sections: [
    {
      name: 'Settings',
      screen: SettingsScreen,
      labelKey: 'settings:title',
      icon: Settings,
      tone: 'grey',
      group: 'tools',
    },
  ],
};
