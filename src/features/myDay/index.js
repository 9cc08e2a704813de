import Sun from 'lucide-react-native/icons/sun';

import { MyDayScreen } from './screens/MyDayScreen';

export const myDayFeature = {
  order: 10,
  tab: { name: 'MyDay', screen: MyDayScreen, labelKey: 'myDay:title', icon: Sun },
};
