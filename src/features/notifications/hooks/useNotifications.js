import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation, usePagedQuery } from '../../../api';
import { useServices } from '../../../runtime';
import * as api from '../api/notificationsApi';
import { notificationKeys } from '../api/notificationsApi';

export function useNotifications(isUnreadOnly) {
  const { language } = useTranslation().i18n;
  return usePagedQuery({
    queryKey: notificationKeys.list(isUnreadOnly, language),
    fetchPage: (cursor) => api.fetchNotifications({ cursor, isUnreadOnly, locale: language }),
  });
}

export function useUnreadCount() {
  const { data } = useQuery({ queryKey: notificationKeys.unreadCount, queryFn: api.fetchUnreadCount });
  return data?.unreadCount ?? 0;
}

export function useMarkRead() {
  return useApiMutation(api.markNotificationRead, [notificationKeys.all]);
}

export function useMarkAllRead() {
  return useApiMutation(api.markAllNotificationsRead, [notificationKeys.all]);
}

/** Like every query, this one is refetched when the app returns from the system's settings. */
export function useIsPermissionRefused() {
  const { pushGateway } = useServices();
  const { data: isGranted } = useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => pushGateway.isPermissionGranted(),
    meta: { isPersisted: false },
  });
  return isGranted === false;
}
