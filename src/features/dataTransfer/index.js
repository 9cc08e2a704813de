import Import from 'lucide-react-native/icons/import';

import { restrictToAdmins, restrictToManagers } from '../../components';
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
      screen: restrictToManagers(ImportScreen),
      labelKey: 'dataTransfer:title',
      icon: Import,
      tone: 'sky',
      group: 'tools',
      minimumRole: 'manager',
    },
  ],
  fullScreens: {
    ClientImport: restrictToAdmins(ClientImportScreen),
    TrelloImport: restrictToManagers(TrelloImportScreen),
    ImportProgress: restrictToManagers(ImportProgressScreen),
    Export: restrictToAdmins(ExportScreen),
  },
  slots: { administrationRows: WorkspaceExportRow },
};
