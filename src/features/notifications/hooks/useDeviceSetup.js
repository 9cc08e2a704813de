import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useSocket } from '../../../runtime';
import { useMemberValue } from '../../../store';
import { notificationKeys } from '../api/notificationsApi';
import { GROUPS } from '../lib/groups';

export const HAS_ASKED_KEY = 'hasAskedForNotifications';

function buildConfiguration(t) {
  const callActions = [
    { id: 'accept', label: t('accept'), isDestructive: false },
    { id: 'decline', label: t('decline'), isDestructive: true },
  ];
  return {
    channels: GROUPS.map((id) => ({ id, name: t(`groups.${id}`) })),
    categories: [{ id: 'incoming_call', actions: callActions }],
  };
}

/** Names the system's channels and buttons in the member's language, and asks for permission once. */
export function usePermissionRequest() {
  const { t } = useTranslation('notifications');
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const [hasAsked, setHasAsked] = useMemberValue(HAS_ASKED_KEY, false);

  const requestOnce = useEffectEvent(async () => {
    if (!hasAsked) {
      await pushGateway.requestPermission();
      await queryClient.invalidateQueries({ queryKey: notificationKeys.permission });
      setHasAsked(true);
    }
  });

  useEffect(() => {
    // Android shows its permission dialog only once a channel exists.
    pushGateway.configure(buildConfiguration(t)).then(() => requestOnce());
  }, [pushGateway, t]);
}

/** Sends the push token whenever the socket connects, which also retries a registration that failed. */
export function useTokenRegistration() {
  const { pushGateway } = useServices();
  const socket = useSocket();

  useEffect(() => {
    const registerToken = (token) => token && pushGateway.register(token).catch(() => {});
    const registerCurrentToken = () => pushGateway.getToken().then(registerToken);
    if (socket.connected) {
      registerCurrentToken();
    }
    socket.on('connect', registerCurrentToken);
    const unsubscribe = pushGateway.onTokenChange(registerToken);
    return () => {
      socket.off('connect', registerCurrentToken);
      unsubscribe();
    };
  }, [pushGateway, socket]);
}
