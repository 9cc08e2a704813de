import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useThrottledCallback } from 'use-debounce';

import { hasUnsavedInput, showErrorToast, useConfirmDiscard } from '../../../components';
import { useServices, useSocketEvent } from '../../../runtime';
import { workspaceSelected } from '../../../store';
import { notificationKeys } from '../api/notificationsApi';
import { usePermissionRequest, useTokenRegistration } from '../hooks/useDeviceSetup';
import { useMarkRead } from '../hooks/useNotifications';
import { useTargetNavigation } from '../hooks/useTargetNavigation';
import { recordFirstArrival } from '../lib/receivedIds';

const REFETCH_INTERVAL_MS = 1000;

function useIncomingNotifications() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const workspaceId = useSelector((state) => state.session.workspaceId);
  const { isTargetShown } = useTargetNavigation();
  const markRead = useMarkRead();
  const refetchNotifications = useThrottledCallback(
    () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
    REFETCH_INTERVAL_MS,
  );

  const isWorkspaceOpen = (notification) =>
    notification.workspaceId === workspaceId && AppState.currentState !== 'background';

  function receiveNotification(notification) {
    if (!recordFirstArrival(notification.id)) {
      return;
    }
    if (isWorkspaceOpen(notification) && isTargetShown(notification.target)) {
      markRead.mutate(notification);
    } else {
      pushGateway.present(notification);
      refetchNotifications();
    }
  }

  const onPush = useEffectEvent(receiveNotification);
  useEffect(() => pushGateway.onReceive((notification) => onPush(notification)), [pushGateway]);
  useSocketEvent('notification:new', (notification) => {
    // The socket also brings the call itself, which takes the whole screen of an open workspace.
    if (notification.category === 'incoming_call' && isWorkspaceOpen(notification)) {
      recordFirstArrival(notification.id);
    } else {
      receiveNotification(notification);
    }
  });
  useSocketEvent('notification:cleared', ({ notificationIds }) => {
    pushGateway.dismiss(notificationIds);
    refetchNotifications();
  });
}

function useOpenedNotifications() {
  const { pushGateway } = useServices();
  const dispatch = useDispatch();
  const { workspaceId, memberships } = useSelector((state) => state.session);
  const { openTarget } = useTargetNavigation();
  const markRead = useMarkRead();
  const confirmDiscard = useConfirmDiscard();

  async function switchWorkspace(nextWorkspaceId) {
    if (!hasUnsavedInput() || (await confirmDiscard())) {
      // The opening stays unfinished, so the gateway repeats it to the other workspace's listener.
      dispatch(workspaceSelected(nextWorkspaceId));
    } else {
      pushGateway.finishOpening();
    }
  }

  const onOpen = useEffectEvent(({ notification, action }) => {
    if (!memberships.some((membership) => membership.id === notification?.workspaceId)) {
      pushGateway.finishOpening();
      showErrorToast({ code: 'workspace_unavailable' });
    } else if (notification.workspaceId !== workspaceId) {
      switchWorkspace(notification.workspaceId);
    } else {
      pushGateway.finishOpening();
      pushGateway.dismiss([notification.id]);
      openTarget(notification.target, action);
      markRead.mutate(notification);
    }
  });
  useEffect(() => pushGateway.onOpen((opening) => onOpen(opening)), [pushGateway]);
}

/** Connects the PushGateway to the open workspace. It renders nothing. */
export function PushListener() {
  usePermissionRequest();
  useTokenRegistration();
  useIncomingNotifications();
  useOpenedNotifications();
  return null;
}
