import * as Linking from 'expo-linking';

import { getTabRouteName } from '../lib/openScreen';
import { ROOT_SCREENS, SIGNED_OUT_SCREENS, TABS } from './routes';

/** "TaskForm" → "task-form". */
const convertToPath = (screenName) => screenName.replace(/\B[A-Z]/g, '-$&').toLowerCase();

const buildPaths = (screens) =>
  Object.fromEntries(Object.keys(screens).map((name) => [name, convertToPath(name)]));

const tabPaths = Object.fromEntries(
  TABS.map(({ name }) => [getTabRouteName(name), { screens: { [name]: convertToPath(name) } }]),
);

let isInitialUrlUsed = false;

/** Navigation remounts when the workspace changes, which must not open the launch link again. */
async function getInitialURL() {
  const url = isInitialUrlUsed ? null : await Linking.getInitialURL();
  isInitialUrlUsed = true;
  return url;
}

/** A screen's link is its name with its params, such as `crewday://task?taskId=...`. */
export const WORKSPACE_LINKING = {
  prefixes: ['crewday://'],
  getInitialURL,
  config: {
    initialRouteName: 'Shell',
    screens: { Shell: { screens: { Tabs: { screens: tabPaths } } }, ...buildPaths(ROOT_SCREENS) },
  },
};

export const SIGNED_OUT_LINKING = {
  prefixes: ['crewday://'],
  config: { initialRouteName: 'SignIn', screens: buildPaths(SIGNED_OUT_SCREENS) },
};
