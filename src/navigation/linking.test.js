import * as Linking from 'expo-linking';
import { getStateFromPath } from '@react-navigation/native';

import { WORKSPACE_LINKING } from './linking';
import { ID_PARAMS_BY_PATH, isSupportedLink } from './linkRules';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

const ID = '0b0e8f5e-6f0c-4c58-9a5e-3f1d2c4b5a69';
const listeners = new Set();
let storedUrl;

/** Like the native module, stores `url` until it is cleared. */
function receiveLink(url) {
  storedUrl = url;
  listeners.forEach((listener) => listener({ url }));
}

beforeEach(() => {
  storedUrl = null;
  listeners.clear();
  Linking.getLinkingURL.mockImplementation(() => storedUrl);
  Linking.clearInitialURL.mockImplementation(() => {
    storedUrl = null;
  });
  Linking.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test.each(['crewday://chats', `crewday://task?taskId=${ID}`])('%s is supported', (url) => {
  expect(isSupportedLink(url)).toBe(true);
});

test.each([
  'crewday://',
  'crewday://task',
  'crewday://task?taskId=',
  'crewday://task?taskId=..%2Fmembers',
  'crewday://task?taskId=%E0%A4%A',
  `crewday://task?taskId=${ID}&taskId=${ID}`,
  'crewday://calendar?date=tomorrow',
  'crewday://task-form',
  'crewday://constructor',
])('%s is ignored', (url) => {
  expect(isSupportedLink(url)).toBe(false);
});

test('every supported path belongs to a screen', () => {
  const paths = [...ID_PARAMS_BY_PATH.keys()];

  expect(paths.filter((path) => !getStateFromPath(path, WORKSPACE_LINKING.config))).toEqual([]);
});

function getAction(path) {
  const { config, getActionFromState } = WORKSPACE_LINKING;
  return getActionFromState(getStateFromPath(path, config), config);
}

test("a record's link opens a screen of its own", () => {
  expect(getAction(`task?taskId=${ID}`)).toEqual({
    type: 'PUSH',
    payload: { name: 'Task', params: { taskId: ID } },
  });
});

test("a tab's link returns to the tabs", () => {
  expect(getAction('chats')).toMatchObject({ type: 'NAVIGATE', payload: { name: 'Shell', pop: true } });
});

test('a link that arrives while signed out opens with the workspace', async () => {
  receiveLink('crewday://chats');

  expect(await WORKSPACE_LINKING.getInitialURL()).toBe('crewday://chats');
});

test('the launch link does not open again in the next workspace', async () => {
  receiveLink('crewday://chats');
  await WORKSPACE_LINKING.getInitialURL();

  expect(await WORKSPACE_LINKING.getInitialURL()).toBeNull();
});

test('a link that opened in one workspace does not open again in the next', async () => {
  const openLink = jest.fn();
  WORKSPACE_LINKING.subscribe(openLink);

  receiveLink('crewday://chats');

  expect(openLink).toHaveBeenCalledWith('crewday://chats');
  expect(await WORKSPACE_LINKING.getInitialURL()).toBeNull();
});
