export { useRuntime, useServices } from './RuntimeContext';
export { useSocket, useSocketEvent } from './SocketProvider';
