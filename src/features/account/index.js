import { AccountSection } from './components/AccountSection';
import { NoWorkspaceActions, SignInLinks } from './components/WelcomeLinks';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';

export { DeletionForm } from './components/DeletionForm';

export const accountFeature = {
  order: 98,
  fullScreens: { ChangePassword: ChangePasswordScreen },
  slots: {
    settingsSections: AccountSection,
    signInLinks: SignInLinks,
    noWorkspaceActions: NoWorkspaceActions,
  },
};
