import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { FeaturesContext, FeatureSlot, SheetProvider } from '../components';
import { WorkspacePickerScreen } from '../features/auth';
import { LiveUpdates } from '../runtime/LiveUpdates';
import { QueryProvider } from '../runtime/QueryProvider';
import { SocketProvider } from '../runtime/SocketProvider';
import { useMembership } from '../store';
import { useTheme } from '../theme';
import { SIGNED_OUT_LINKING, WORKSPACE_LINKING } from './linking';
import { FEATURES, ROOT_SCREENS, SIGNED_OUT_SCREENS } from './routes';
import { ScreenStack } from './ScreenStack';
import { Shell } from './Shell';

function ThemedContainer({ linking, children }) {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.brand,
      background: colors.background,
      card: colors.surface,
    },
  };
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: () => 'Crewday' }}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}

function Workspace({ membership }) {
  return (
    <QueryProvider memberId={membership.memberId}>
      <SocketProvider workspaceId={membership.id}>
        <LiveUpdates />
        <ThemedContainer linking={WORKSPACE_LINKING}>
          <ScreenStack screens={{ Shell, ...ROOT_SCREENS }} />
          <FeatureSlot name="workspaceOverlay" />
        </ThemedContainer>
      </SocketProvider>
    </QueryProvider>
  );
}

function SessionNavigation() {
  const membership = useMembership();
  const isSignedIn = useSelector((state) => state.session.accountId !== null);

  if (membership) {
    return <Workspace key={membership.memberId} membership={membership} />;
  }
  return isSignedIn ? (
    <ThemedContainer key="workspacePicker">
      <WorkspacePickerScreen />
    </ThemedContainer>
  ) : (
    <ThemedContainer key="signedOut" linking={SIGNED_OUT_LINKING}>
      <ScreenStack screens={SIGNED_OUT_SCREENS} initialRouteName="SignIn" />
    </ThemedContainer>
  );
}

export function AppNavigation() {
  return (
    <FeaturesContext value={FEATURES}>
      <SessionNavigation />
    </FeaturesContext>
  );
}
