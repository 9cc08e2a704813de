import Target from 'lucide-react-native/icons/target';

import { restrictToManagers } from '../../components';
import { GoalsScreen } from './screens/GoalsScreen';
import { KeyResultScreen } from './screens/KeyResultScreen';
import { KpiFormScreen } from './screens/KpiFormScreen';
import { KpiScreen } from './screens/KpiScreen';
import { ObjectiveFormScreen } from './screens/ObjectiveFormScreen';
import { ObjectiveScreen } from './screens/ObjectiveScreen';

export const goalsFeature = {
  order: 60,
  sections: [
    {
      name: 'Goals',
      screen: GoalsScreen,
      labelKey: 'goals:title',
      icon: Target,
      tone: 'red',
      group: 'company',
    },
  ],
  fullScreens: {
    Objective: ObjectiveScreen,
    ObjectiveForm: restrictToManagers(ObjectiveFormScreen),
    KeyResult: KeyResultScreen,
    Kpi: KpiScreen,
    KpiForm: restrictToManagers(KpiFormScreen),
  },
};
