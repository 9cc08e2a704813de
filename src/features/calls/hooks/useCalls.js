import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { useServices, useSocket } from '../../../runtime';
import { useIsOnline, useMembership } from '../../../store';
import { emitCallEvent, fetchIceConfiguration, fetchOngoingCalls } from '../api/callsApi';
import { createCallManager } from '../lib/callManager';
import { isSessionActive } from '../lib/callState';

// The feature's slots share no parent of their own, so the workspace's socket identifies their manager.
const managersBySocket = new WeakMap();

function getCallManager(socket, memberId, callMedia) {
  if (!managersBySocket.has(socket)) {
    const emitEvent = (event, payload) => emitCallEvent(socket, event, payload);
    const api = { emitEvent, fetchIceConfiguration, fetchOngoingCalls };
    managersBySocket.set(socket, createCallManager({ memberId, callMedia, api }));
  }
  return managersBySocket.get(socket);
}

export function useCallManager() {
  return getCallManager(useSocket(), useMembership()?.memberId, useServices().callMedia);
}

export function useCallState() {
  const manager = useCallManager();
  return useSyncExternalStore(manager.subscribe, manager.getState);
}

/** Returns `startCall(chatId, kind)`, which joins the chat's call if it has one. */
export function useStartCall() {
  const { t } = useTranslation('calls');
  const manager = useCallManager();
  const isOnline = useIsOnline();

  return function startCall(chatId, kind) {
    const { session, ongoingCalls } = manager.getState();
    if (!isSessionActive(session)) {
      const callId = ongoingCalls.find((call) => call.chatId === chatId)?.id;
      manager.openSession({ callId, chatId, kind, hasCamera: kind === 'video' }, { isOnline });
    } else if (session.chatId === chatId) {
      manager.setMinimized(false);
    } else {
      showToast(t('alreadyInCall'), { isError: true });
    }
  };
}
