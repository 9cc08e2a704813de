import NetInfo from '@react-native-community/netinfo';
import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';

import { useSocket, useSocketEvent } from '../../../runtime';
import { isSessionActive } from '../lib/callState';

const CALL_EVENTS = ['call:invite', 'call:accept', 'call:decline', 'call:update', 'call:end'];

function useNetworkChanges(manager, socket) {
  useEffect(() => {
    let previousNetworkId = null;
    return NetInfo.addEventListener(({ isConnected, type, details }) => {
      const networkId = `${isConnected} ${type} ${details?.ipAddress}`;
      const isChanged = previousNetworkId !== null && networkId !== previousNetworkId;
      previousNetworkId = networkId;
      if (isChanged && isConnected && isSessionActive(manager.getState().session)) {
        // The old network's socket looks open until its ping times out, which outlasts the heartbeat timeout.
        if (socket.connected) {
          socket.disconnect().connect();
        }
        manager.restartIce();
      }
    });
  }, [manager, socket]);
}

/** Feeds `manager` with the events of the socket, the network and the app's state. */
export function useCallEvents(manager) {
  const socket = useSocket();
  useNetworkChanges(manager, socket);
  useSocketEvent('call:signal', manager.receiveSignal);
  // After a failure, the next event or connection brings the calls.
  const refreshCalls = () => manager.refreshCalls().catch(() => {});
  useSocketEvent('connect', () => {
    manager.sendHeartbeat();
    refreshCalls();
  });
  // The member may have been added to, or removed from, a chat that has a call.
  useSocketEvent('chat:changed', refreshCalls);

  useEffect(() => {
    CALL_EVENTS.forEach((event) => socket.on(event, manager.receiveCall));
    return () => CALL_EVENTS.forEach((event) => socket.off(event, manager.receiveCall));
  }, [manager, socket]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      manager.setInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, [manager]);

  // A layout effect, so that leaving the workspace hangs up before its socket closes.
  useLayoutEffect(() => manager.closeSession, [manager]);
}
