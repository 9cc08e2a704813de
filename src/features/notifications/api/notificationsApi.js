import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

export const notificationKeys = {
  all: ['notifications'],
  list: (isUnreadOnly, language) => ['notifications', 'list', { isUnreadOnly, language }],
  unreadCount: ['notifications', 'unreadCount'],
  settings: ['notificationSettings'],
  permission: ['notificationPermission'],
};

/** @returns {Promise<Schemas['Page_NotificationRead_']>} */
export function fetchNotifications(params) {
  return sendRequest({ url: '/notifications', params });
}

/** @returns {Promise<Schemas['UnreadNotificationCount']>} */
export function fetchUnreadCount() {
  return sendRequest({ url: '/notifications/unread-count' });
}

/** @param {Schemas['NotificationRead']} notification */
export function markNotificationRead({ id, workspaceId }) {
  return sendRequest({ method: 'POST', url: `/notifications/${id}/read`, workspaceId });
}

/** @returns {Promise<void>} */
export function markAllNotificationsRead() {
  return sendRequest({ method: 'POST', url: '/notifications/read' });
}

/** @returns {Promise<Schemas['NotificationSettingList']>} */
export function fetchNotificationSettings(locale) {
  return sendRequest({ url: '/notification-settings', params: { locale } });
}

/** @returns {Promise<Schemas['NotificationSettingRead']>} */
export function updateNotificationSetting({ kind, enabled }) {
  return sendRequest({ method: 'PUT', url: `/notification-settings/${kind}`, data: { enabled } });
}
