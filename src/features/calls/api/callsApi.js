import { ApiError, emitWithAcknowledgement, sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

const CONNECTION_TIMEOUT_MS = 10_000;

/** @returns {Promise<Schemas['CallRead'][]>} */
export const fetchOngoingCalls = () => sendRequest({ url: '/calls/ongoing' });

/** @returns {Promise<Schemas['IceConfiguration']>} */
export const fetchIceConfiguration = () => sendRequest({ url: '/calls/ice-configuration' });

function waitForConnection(socket) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      socket.off('connect', handleConnect);
      reject(new ApiError({ code: 'offline', message: `No socket within ${CONNECTION_TIMEOUT_MS} ms` }));
    }, CONNECTION_TIMEOUT_MS);

    function handleConnect() {
      clearTimeout(timer);
      socket.off('connect', handleConnect);
      resolve();
    }
    socket.on('connect', handleConnect);
  });
}

/** Waits for a closed socket to reopen, as it does at each token expiry and at the app's start. */
export async function emitCallEvent(socket, event, payload) {
  if (!socket.connected) {
    await waitForConnection(socket);
  }
  return emitWithAcknowledgement(socket, event, payload);
}
