import 'react-native-gesture-handler/jestSetup';

import http from 'node:http';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: process.env.TZ }],
}));
// Jest has no layout, and FlashList renders only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});

// Node's connection pool outlives a test file, and each file's copy of axios adds listeners to a socket that
// it reuses. Those listeners would keep every earlier file's modules in memory.
http.globalAgent.destroy();

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

const EXPECTED_LOG_MESSAGES = [
  // Responses of the fake server arrive at any moment, outside `act`.
  'act(',
  // The drawer library imports this deprecated module.
  'InteractionManager has been deprecated',
  // The bottom sheet looks for a native view, and Jest has none.
  "Couldn't find the scrollable node handle id",
];
for (const level of ['error', 'warn']) {
  const writeLog = console[level];
  console[level] = (message, ...values) => {
    if (!EXPECTED_LOG_MESSAGES.some((expected) => String(message).includes(expected))) {
      writeLog(message, ...values);
    }
  };
}

// A mutation's garbage collection and the persister's last throttled write outlive the app that started them.
// On a phone they end with the process, so here they end with the test file.
const queryTimeouts = [];
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    queryTimeouts.push(setTimeout(callback, delay));
    return queryTimeouts.at(-1);
  },
  clearTimeout: (timeout) => clearTimeout(timeout),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (interval) => clearInterval(interval),
});
afterAll(() => queryTimeouts.forEach((timeout) => clearTimeout(timeout)));

beforeEach(() => AsyncStorage.clear());
