import * as Notifications from 'expo-notifications';

import { pushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'default',
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = {
  id: 'first',
  group: 'call',
  category: 'incoming_call',
  title: 'Piotr',
  body: 'Audio call',
};

const buildSystemNotification = (trigger) => ({
  request: { identifier: NOTIFICATION.id, trigger, content: { data: NOTIFICATION } },
});

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a presented notification has the identifier that its push has', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);

  await pushGateway.present(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'first', content: { data: NOTIFICATION, categoryIdentifier: 'incoming_call' } }],
  ]);
});

test('a notification whose push is already in the tray is not presented again', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([buildSystemNotification({ type: 'push' })]);

  await pushGateway.present(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  [{ type: 'push' }, false],
  [null, true],
])('in the open app, the system showing a notification with trigger %j is %s', async (trigger, expected) => {
  await pushGateway.configure({ channels: [], categories: [] });
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

  const behavior = await handleNotification(buildSystemNotification(trigger));

  expect(behavior.shouldShowBanner).toBe(expected);
});

test('onReceive reports pushes and not the notifications that the app presented', () => {
  const handler = jest.fn();
  pushGateway.onReceive(handler);
  const [[listener]] = Notifications.addNotificationReceivedListener.mock.calls;

  listener(buildSystemNotification(null));
  listener(buildSystemNotification({ type: 'push' }));

  expect(handler.mock.calls).toEqual([[NOTIFICATION]]);
});

test.each([
  ['default', undefined],
  ['accept', 'accept'],
])('onOpen reports a launch by the %s action', (actionIdentifier, action) => {
  const notification = buildSystemNotification({ type: 'push' });
  Notifications.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier });
  const handler = jest.fn();

  pushGateway.onOpen(handler);

  expect(handler).toHaveBeenCalledWith({ notification: NOTIFICATION, action });
});

test('a build without push credentials has no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error('Default FirebaseApp is not initialized'),
  );

  expect(await pushGateway.getToken()).toBeNull();
});
