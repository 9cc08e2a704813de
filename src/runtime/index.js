export { useRuntime, useServices } from './RuntimeContext';
export { useSocket, useSocketEvent } from './SocketProvider';
export { useRefetchOnTaskChange } from './useRefetchOnTaskChange';
