import { SignInScreen } from './screens/SignInScreen';

export { LanguageSheet } from './components/LanguageSheet';
export { SignOutButton } from './components/SignOutButton';
export { WorkspaceSheet, WorkspaceSwitcher } from './components/WorkspaceSwitcher';
export { WorkspacePickerScreen } from './screens/WorkspacePickerScreen';

export const authFeature = { signedOutScreens: { SignIn: SignInScreen } };
