import { getActionFromState, StackActions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { getTabRouteName } from '../lib/openScreen';
import { isSupportedLink } from './linkRules';
import { ROOT_SCREENS, SIGNED_OUT_SCREENS, TABS } from './routes';

/** "TaskForm" → "task-form". */
const convertToPath = (screenName) => screenName.replace(/\B[A-Z]/g, '-$&').toLowerCase();

const buildPaths = (screens) =>
  Object.fromEntries(Object.keys(screens).map((name) => [name, convertToPath(name)]));

const tabPaths = Object.fromEntries(
  TABS.map(({ name }) => [getTabRouteName(name), { screens: { [name]: convertToPath(name) } }]),
);

/** The system keeps the latest link until it is cleared, so one that arrives while signed out opens later. */
async function takePendingLink() {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

/** Clears each link, because navigation remounts when the workspace changes and must not open it again. */
function subscribeToLinks(openLink) {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    Linking.clearInitialURL();
    openLink(url);
  });
  return () => subscription.remove();
}

/** Navigating to the screen that is showing would keep its state, such as a typed comment, for another record. */
function getLinkAction(state, config) {
  const { name, params } = state.routes.at(-1);
  return params ? StackActions.push(name, params) : getActionFromState(state, config);
}

/** A screen's path is its name with its params, such as `crewday://task?taskId=...`. */
export const WORKSPACE_LINKING = {
  prefixes: ['crewday://'],
  filter: isSupportedLink,
  getInitialURL: takePendingLink,
  subscribe: subscribeToLinks,
  getActionFromState: getLinkAction,
  config: {
    initialRouteName: 'Shell',
    screens: { Shell: { screens: { Tabs: { screens: tabPaths } } }, ...buildPaths(ROOT_SCREENS) },
  },
};

export const SIGNED_OUT_LINKING = {
  prefixes: ['crewday://'],
  filter: isSupportedLink,
  config: { initialRouteName: 'SignIn', screens: buildPaths(SIGNED_OUT_SCREENS) },
};
