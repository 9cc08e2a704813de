const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Returns a workspace's Socket.IO client with `open` and `close`. Socket.IO reconnects by itself after a
 * network failure; this also reconnects, with a new token, after the server refuses or ends the socket.
 */
export function createWorkspaceSocket({ createSocket, serverUrl, workspaceId, tokenManager }) {
  let accessToken = null;
  let refusalCount = 0;
  let reconnectTimer = null;

  const socket = createSocket(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: async (sendCredentials) => {
      // Without a token the server refuses the socket, which schedules the next attempt.
      accessToken = await tokenManager.getAccessToken(workspaceId).catch(() => null);
      sendCredentials({ token: accessToken });
    },
  });

  function reconnectWithNewToken() {
    tokenManager.discardAccessToken(workspaceId, accessToken);
    const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** refusalCount, MAX_RECONNECT_DELAY_MS);
    refusalCount += 1;
    reconnectTimer = setTimeout(() => socket.connect(), delay);
  }

  socket.on('connect', () => {
    refusalCount = 0;
  });
  socket.on('connect_error', () => !socket.active && reconnectWithNewToken());
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && reconnectWithNewToken());

  return {
    socket,
    open: () => socket.connect(),
    close() {
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
  };
}
