import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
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
