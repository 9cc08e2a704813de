import { EventEmitter } from 'node:events';

import NetInfo from '@react-native-community/netinfo';
import { TextInput } from 'react-native';

import { BrowserDatePicker } from '../../dev/standIns/BrowserDatePicker';
import { createFakePushGateway } from '../../dev/standIns/fakePushGateway';
import { createFakeCallAudio, createFakeCallMedia } from './fakeCalls';
import { createFakeFilePicker, createFakeFileSystem } from './fakeFiles';

function createFakeSocket() {
  // As in Socket.IO, there is no limit: each open screen has listeners of its own.
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    connected: false,
    on: (event, listener) => emitter.on(event, listener),
    off: (event, listener) => emitter.off(event, listener),
    connect: jest.fn(),
    disconnect: jest.fn(),
    emit: jest.fn(),
    /** Delivers an event as if the server had sent it. */
    receiveEvent: (event, payload) => emitter.emit(event, payload),
  };
}

/** Returns a phone that outlives app restarts: its `services`, `socket` and `setOnline`. */
export function createPhone(server, serviceOverrides = {}) {
  const secrets = new Map();
  const networkListeners = new Set();
  const socket = createFakeSocket();
  let isConnected = true;

  NetInfo.addEventListener.mockImplementation((listener) => {
    networkListeners.add(listener);
    listener({ isConnected });
    return () => networkListeners.delete(listener);
  });

  return {
    socket,
    services: {
      callAudio: createFakeCallAudio(),
      callMedia: createFakeCallMedia(),
      createSocket: () => socket,
      DatePicker: BrowserDatePicker,
      defaultServerUrl: server.url,
      filePicker: createFakeFilePicker(),
      fileSystem: createFakeFileSystem(),
      pushGateway: createFakePushGateway(),
      secureStorage: {
        getItem: async (key) => secrets.get(key) ?? null,
        setItem: async (key, value) => secrets.set(key, value),
        removeItem: async (key) => secrets.delete(key),
      },
      setSystemColorScheme: jest.fn(),
      SheetTextInput: TextInput,
      ...serviceOverrides,
    },
    async setOnline(isOnline) {
      await server.fetchJson('POST', '/control/reachability', { isReachable: isOnline });
      isConnected = isOnline;
      networkListeners.forEach((listener) => listener({ isConnected }));
    },
  };
}
