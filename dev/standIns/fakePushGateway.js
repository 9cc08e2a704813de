import { registerDevice } from '../../src/api/devices';

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * A PushGateway with no system behind it. `tray` holds what the system would show, `emitPush` delivers a
 * push to the open app, and `tap` opens a notification, also before the app has started.
 */
export function createFakePushGateway({ token = null, isGranted = true, onPresent } = {}) {
  const receiveListeners = new Set();
  const openListeners = new Set();
  let unfinishedOpening = null;

  const gateway = {
    tray: [],
    token,
    isGranted,
    hasOpenedSettings: false,

    emitPush: (notification) => receiveListeners.forEach((listener) => listener(notification)),

    tap(notification, action) {
      gateway.dismiss([notification.id]);
      unfinishedOpening = { notification, action };
      [...openListeners].forEach((listener) => listener({ notification, action }));
    },

    configure: async () => {},
    isPermissionGranted: async () => gateway.isGranted,
    requestPermission: async () => {},
    openSettings: async () => {
      gateway.hasOpenedSettings = true;
    },
    getToken: async () => gateway.token,
    onTokenChange: () => () => {},
    register: (deviceToken) => registerDevice({ token: deviceToken, platform: 'android' }),
    unregister: async () => {
      gateway.tray = [];
      unfinishedOpening = null;
    },
    onReceive: (handler) => addListener(receiveListeners, handler),
    onOpen(handler) {
      if (unfinishedOpening) {
        handler(unfinishedOpening);
      }
      return addListener(openListeners, handler);
    },
    finishOpening: () => {
      unfinishedOpening = null;
    },
    present: async (notification) => {
      gateway.tray = [...gateway.tray, notification];
      onPresent?.(notification);
    },
    dismiss: async (ids) => {
      gateway.tray = gateway.tray.filter(({ id }) => !ids.includes(id));
    },
  };
  return gateway;
}
