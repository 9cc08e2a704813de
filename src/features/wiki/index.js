import BookOpen from 'lucide-react-native/icons/book-open';

import { WikiEditorScreen } from './screens/WikiEditorScreen';
import { WikiHistoryScreen } from './screens/WikiHistoryScreen';
import { WikiPageScreen } from './screens/WikiPageScreen';
import { WikiScreen } from './screens/WikiScreen';
import { WikiTrashScreen } from './screens/WikiTrashScreen';
import { WikiVersionScreen } from './screens/WikiVersionScreen';

export const wikiFeature = {
  order: 68,
  sections: [
    {
      name: 'Wiki',
      screen: WikiScreen,
      labelKey: 'wiki:title',
      icon: BookOpen,
      tone: 'amber',
      group: 'company',
    },
  ],
  fullScreens: {
    WikiEditor: WikiEditorScreen,
    WikiHistory: WikiHistoryScreen,
    WikiPage: WikiPageScreen,
    WikiTrash: WikiTrashScreen,
    WikiVersion: WikiVersionScreen,
  },
};
