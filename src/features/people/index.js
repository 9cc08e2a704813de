import Users from 'lucide-react-native/icons/users';

import { MemberUpdates } from './components/MemberUpdates';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { PeopleScreen } from './screens/PeopleScreen';
import { ProfileScreen } from './screens/ProfileScreen';

export { memberKeys } from './api/queryKeys';
export { MemberList } from './components/MemberList';
export { ProfileAction } from './components/ProfileAction';
export { ROLE_TONES } from './components/RolePill';
export { useMemberForEditing } from './hooks/useMembers';

export const peopleFeature = {
  order: 62,
  sections: [
    {
      name: 'People',
      screen: PeopleScreen,
      labelKey: 'people:title',
      icon: Users,
      tone: 'violet',
      group: 'company',
    },
  ],
  screens: { Profile: ProfileScreen },
  fullScreens: { EditProfile: EditProfileScreen },
  slots: { workspaceOverlay: MemberUpdates },
};
