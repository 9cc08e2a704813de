import Search from 'lucide-react-native/icons/search';

import { SearchScreen } from './screens/SearchScreen';

export const searchFeature = {
  order: 72,
  sections: [
    {
      name: 'Search',
      screen: SearchScreen,
      labelKey: 'search:title',
      icon: Search,
      tone: 'sky',
      group: 'tools',
    },
  ],
};
