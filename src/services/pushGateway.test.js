import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { registerDevice } from '../api/devices';
import { pushGateway } from './pushGateway';

jest.mock('../api/devices');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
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
  workspaceId: 'studio',
  target: { screen: 'Conversation', params: { chatId: 'design' } },
  readAt: null,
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
  jest.replaceProperty(Platform, 'OS', 'ios');
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a presented notification has the identifier that its push has', async () => {
  await pushGateway.present(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'first', content: { title: 'Piotr', categoryIdentifier: 'incoming_call' } }],
  ]);
});

test('a presented notification carries what opens it, and no null', async () => {
  await pushGateway.present(NOTIFICATION);

  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content.data).toEqual({ id: 'first', workspaceId: 'studio', target: NOTIFICATION.target });
});

test.each([
  ['ios', null],
  ['android', { channelId: 'call' }],
])('on %s, a presented notification has the trigger %j', async (platform, trigger) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await pushGateway.present(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([{ trigger }]);
});

test('nothing is presented without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await pushGateway.present(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("Android's channels are important enough for a banner", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await pushGateway.configure({ channels: [{ id: 'chat', name: 'Czaty' }], categories: [] });

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('chat', {
    name: 'Czaty',
    importance: Notifications.AndroidImportance.HIGH,
  });
});

test("a category's buttons open the app", async () => {
  const actions = [{ id: 'decline', label: 'Odrzuć', isDestructive: true }];

  await pushGateway.configure({ channels: [], categories: [{ id: 'incoming_call', actions }] });

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('incoming_call', [
    {
      identifier: 'decline',
      buttonTitle: 'Odrzuć',
      options: { opensAppToForeground: true, isDestructive: true },
    },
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

test('the token is registered with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token' });

  await pushGateway.register(await pushGateway.getToken());

  expect(registerDevice).toHaveBeenCalledWith({ token: 'token', platform: 'ios' });
});

test('onTokenChange reports the new token', () => {
  const handler = jest.fn();
  pushGateway.onTokenChange(handler);
  const [listener] = Notifications.addPushTokenListener.mock.lastCall;

  listener({ type: 'ios', data: 'newToken' });

  expect(handler).toHaveBeenCalledWith('newToken');
});

test('dismiss removes each notification from the tray', async () => {
  await pushGateway.dismiss(['first', 'second']);

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['first'], ['second']]);
});

test('unregister leaves the next account no tap, no notification and no token', async () => {
  await pushGateway.unregister();

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});
