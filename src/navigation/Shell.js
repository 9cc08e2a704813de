import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';

import { getTabRouteName } from '../lib/openScreen';
import { DrawerContent } from './DrawerContent';
import { TAB_SCREENS, TABS } from './routes';
import { ScreenStack } from './ScreenStack';
import { TabBar } from './TabBar';

const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator();

const DRAWER_OPTIONS = {
  headerShown: false,
  drawerType: 'front',
  // The left edge belongs to the stacks' back gesture and to dragging board cards.
  swipeEnabled: false,
  drawerStyle: { width: '80%', maxWidth: 340, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
};

function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, screen }) => (
        <Tab.Screen key={name} name={getTabRouteName(name)}>
          {() => <ScreenStack screens={{ [name]: screen, ...TAB_SCREENS }} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function Shell() {
  const { t } = useTranslation();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{ ...DRAWER_OPTIONS, overlayAccessibilityLabel: t('closeMenu') }}
    >
      <Drawer.Screen name="Tabs" component={Tabs} />
    </Drawer.Navigator>
  );
}
