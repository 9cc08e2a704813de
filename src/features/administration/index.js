import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { restrictToAdmins } from '../../components';
import { AdministrationUpdates } from './components/AdministrationUpdates';
import { GettingStarted } from './components/GettingStarted';
import { AdministrationScreen } from './screens/AdministrationScreen';
import { DepartmentsScreen } from './screens/DepartmentsScreen';
import { EditWorkspaceScreen } from './screens/EditWorkspaceScreen';
import { InvitationsScreen } from './screens/InvitationsScreen';
import { InviteScreen } from './screens/InviteScreen';
import { ManageMemberScreen } from './screens/ManageMemberScreen';
import { MembersScreen } from './screens/MembersScreen';

export const administrationFeature = {
  order: 90,
  sections: [
    {
      name: 'Administration',
      screen: restrictToAdmins(AdministrationScreen),
      labelKey: 'administration:title',
      icon: ShieldCheck,
      tone: 'grey',
      group: 'tools',
      minimumRole: 'admin',
    },
  ],
  screens: {
    Members: restrictToAdmins(MembersScreen),
    Invitations: restrictToAdmins(InvitationsScreen),
    Departments: restrictToAdmins(DepartmentsScreen),
  },
  fullScreens: {
    Invite: restrictToAdmins(InviteScreen),
    ManageMember: restrictToAdmins(ManageMemberScreen),
    EditWorkspace: restrictToAdmins(EditWorkspaceScreen),
  },
  slots: { myDaySections: GettingStarted, workspaceOverlay: AdministrationUpdates },
};
