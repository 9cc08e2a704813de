import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { createWorkspaceSocket } from '../api/socket';
import { useRuntime } from './RuntimeContext';

const SocketContext = createContext(null);

export function SocketProvider({ workspaceId, children }) {
  const { services, tokenManager, getServerUrl } = useRuntime();
  const isNetworkConnected = useSelector((state) => state.device.isNetworkConnected);
  const [{ socket, open, close }] = useState(() =>
    createWorkspaceSocket({
      createSocket: services.createSocket,
      serverUrl: getServerUrl(),
      workspaceId,
      tokenManager,
    }),
  );

  useEffect(() => {
    if (isNetworkConnected) {
      open();
    }
    return close;
  }, [isNetworkConnected, open, close]);

  // The system drops the connection in the background, and the next attempt may be 30 seconds away.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active' && isNetworkConnected && !socket.connected) {
        close();
        open();
      }
    });
    return () => subscription.remove();
  }, [isNetworkConnected, socket, open, close]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

/** Returns the current workspace's Socket.IO client. */
export function useSocket() {
  return use(SocketContext);
}

export function useSocketEvent(eventName, handleEvent) {
  const socket = useSocket();
  const onEvent = useEffectEvent(handleEvent);

  useEffect(() => {
    const listener = (...values) => onEvent(...values);
    socket.on(eventName, listener);
    return () => socket.off(eventName, listener);
  }, [eventName, socket]);
}
