import ChartColumn from 'lucide-react-native/icons/chart-column';

import { ReportsScreen } from './screens/ReportsScreen';

export { reportKeys } from './api/queryKeys';
export { ExportButton } from './components/ExportButton';
export { PeriodCard } from './components/PeriodCard';
export { PeriodSheet } from './components/PeriodSheet';
export { ProjectReport } from './components/ProjectReport';
export { getPresetPeriod } from './lib/periods';

export const reportsFeature = {
  order: 47,
  sections: [
    {
      name: 'Reports',
      screen: ReportsScreen,
      labelKey: 'reports:title',
      icon: ChartColumn,
      tone: 'sky',
      group: 'company',
    },
  ],
};
