import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS } from './client';

/** Emits `event` and resolves to the `data` of its acknowledgement. Rejects with an `ApiError`. */
export async function emitWithAcknowledgement(socket, event, payload) {
  // Socket.IO would otherwise buffer the event, and send it after the caller has given up.
  if (!socket.connected) {
    throw new ApiError({ code: 'offline', message: `The socket is not connected for ${event}` });
  }
  let acknowledgement;
  try {
    acknowledgement = await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(event, payload);
  } catch (error) {
    throw new ApiError({ code: socket.connected ? 'timeout' : 'offline', message: error.message });
  }
  if (!acknowledgement.ok) {
    throw new ApiError(acknowledgement.error);
  }
  return acknowledgement.data;
}
