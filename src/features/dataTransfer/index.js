import Import from 'lucide-react-native/icons/import';

import { WorkspaceExportRow } from './components/WorkspaceExportRow';
import { ClientImportScreen } from './screens/ClientImportScreen';
import { ExportScreen } from './screens/ExportScreen';
import { ImportProgressScreen } from './screens/ImportProgressScreen';
import { ImportScreen } from './screens/ImportScreen';
import { TrelloImportScreen } from './screens/TrelloImportScreen';

export const dataTransferFeature = {
  order: 92,
  sections: [
    {
      name: 'Import',
      screen: ImportScreen,
      labelKey: 'dataTransfer:title',
      icon: Import,
      tone: 'sky',
      group: 'tools',
      minimumRole: 'manager',
    },
  ],
  fullScreens: {
    ClientImport: ClientImportScreen,
    TrelloImport: TrelloImportScreen,
    ImportProgress: ImportProgressScreen,
    Export: ExportScreen,
  },
  slots: { administrationRows: WorkspaceExportRow },
};
