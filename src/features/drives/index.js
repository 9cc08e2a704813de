import HardDrive from 'lucide-react-native/icons/hard-drive';

import { restrictToAdmins } from '../../components';
import { ManageDrivesRow } from './components/ManageDrivesRow';
import { DrivesScreen } from './screens/DrivesScreen';
import { DriveTrashScreen } from './screens/DriveTrashScreen';
import { ManageDrivesScreen } from './screens/ManageDrivesScreen';

export { EmptyTrashButton } from './components/EmptyTrashButton';

export const drivesFeature = {
  order: 66,
  sections: [
    {
      name: 'Drives',
      screen: DrivesScreen,
      labelKey: 'drives:title',
      icon: HardDrive,
      tone: 'sky',
      group: 'company',
    },
  ],
  fullScreens: { DriveTrash: DriveTrashScreen, ManageDrives: restrictToAdmins(ManageDrivesScreen) },
  slots: { administrationRows: ManageDrivesRow },
};
