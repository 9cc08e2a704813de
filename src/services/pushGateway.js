import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { registerDevice } from '../api/devices';

/**
 * @typedef {import('../api/schema').components['schemas']['NotificationRead']} Notification
 * @typedef {{notification: Pick<Notification, 'id' | 'workspaceId' | 'target'>, action?: string}} Opening
 *   `action` is the pressed button's id.
 */

const getNotification = ({ request }) => request.content.data;
const isPush = ({ request }) => request.trigger?.type === 'push';

function convertResponse({ notification, actionIdentifier }) {
  const isDefaultAction = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
  return {
    notification: getNotification(notification),
    action: isDefaultAction ? undefined : actionIdentifier,
  };
}

/** The PushGateway of a phone. */
export const pushGateway = {
  /** Takes the localised names of Android's `channels`, and the buttons of each of `categories`. */
  async configure({ channels, categories }) {
    // A push that finds the app open goes to `onReceive`, and the app decides whether to `present` it.
    Notifications.setNotificationHandler({
      handleNotification: async (received) => {
        const isShown = !isPush(received);
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
    if (Platform.OS === 'android') {
      for (const { id, name } of channels) {
        await Notifications.setNotificationChannelAsync(id, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    }
    for (const { id, actions } of categories) {
      const buttons = actions.map((action) => ({
        identifier: action.id,
        buttonTitle: action.label,
        // A closed app runs no JavaScript for a button unless the button opens it.
        options: { opensAppToForeground: true, isDestructive: action.isDestructive },
      }));
      await Notifications.setNotificationCategoryAsync(id, buttons);
    }
  },

  isPermissionGranted: async () => (await Notifications.getPermissionsAsync()).granted,
  requestPermission: () => Notifications.requestPermissionsAsync(),
  openSettings: () => Linking.openSettings(),

  /** Resolves to null in a build without APNs or FCM credentials, which then relies on the socket. */
  getToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      (token) => token.data,
      () => null,
    ),

  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener((token) => handler(token.data));
    return () => subscription.remove();
  },

  register: (token) => registerDevice({ token, platform: Platform.OS }),

  /** Empties the tray and invalidates the token, in case the server never hears of the sign-out. */
  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  /** Calls `handler(notification)` for each push that arrives while the app is open. */
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(
      (received) => isPush(received) && handler(getNotification(received)),
    );
    return () => subscription.remove();
  },

  /** Calls `handler(opening)` for each tap, and at once for one that `finishOpening` has not yet cleared. */
  onOpen(handler) {
    const handleResponse = (response) => handler(convertResponse(response));
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) {
      handleResponse(lastResponse);
    }
    return () => subscription.remove();
  },

  finishOpening: () => Notifications.clearLastNotificationResponse(),

  /** @param {Notification} notification */
  async present(notification) {
    if (!(await pushGateway.isPermissionGranted())) {
      return;
    }
    // In the background the system shows a push without telling the app.
    const trayItems = await Notifications.getPresentedNotificationsAsync();
    if (trayItems.some(({ request }) => request.identifier.includes(notification.id))) {
      return;
    }
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: {
        title: notification.title,
        body: notification.body,
        // iOS stores the data as a property list, which cannot hold the nulls of the other fields.
        data: { id: notification.id, workspaceId: notification.workspaceId, target: notification.target },
        sound: true,
        ...(notification.category && { categoryIdentifier: notification.category }),
      },
      trigger: Platform.OS === 'android' ? { channelId: notification.group } : null,
    });
  },

  dismiss: (ids) => Promise.all(ids.map((id) => Notifications.dismissNotificationAsync(id))),
};
