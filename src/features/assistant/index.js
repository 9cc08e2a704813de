import Sparkles from 'lucide-react-native/icons/sparkles';

import { AssistantButton } from './components/AssistantButton';
import { AssistantScreen } from './screens/AssistantScreen';

export const assistantFeature = {
  order: 70,
  sections: [
    {
      name: 'Assistant',
      screen: AssistantScreen,
      labelKey: 'assistant:title',
      icon: Sparkles,
      tone: 'brand',
      group: 'tools',
    },
  ],
  slots: { myDayActions: AssistantButton },
};
