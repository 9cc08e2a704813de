import { EventEmitter } from 'node:events';

import { createWorkspaceSocket } from './socket';

let socket;
let tokenManager;
let workspaceSocket;

beforeEach(() => {
  jest.useFakeTimers();
  socket = Object.assign(new EventEmitter(), { active: false, connect: jest.fn(), disconnect: jest.fn() });
  tokenManager = { discardAccessToken: jest.fn() };
  workspaceSocket = createWorkspaceSocket({
    createSocket: () => socket,
    workspaceId: 'studio',
    tokenManager,
  });
});

afterEach(() => jest.useRealTimers());

/** Emits `event` and returns the fake milliseconds until the next connection attempt. */
function measureReconnectDelay(event, reason) {
  const startedAt = Date.now();
  socket.emit(event, reason);
  jest.runOnlyPendingTimers();
  return Date.now() - startedAt;
}

test('a socket that the server ends reconnects with a new token', () => {
  socket.emit('disconnect', 'io server disconnect');
  jest.runOnlyPendingTimers();

  expect(tokenManager.discardAccessToken).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('repeated refusals back off up to 30 seconds', () => {
  const delays = Array.from({ length: 8 }, () => measureReconnectDelay('connect_error'));

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a connection resets the backoff', () => {
  measureReconnectDelay('connect_error');

  socket.emit('connect');

  expect(measureReconnectDelay('disconnect', 'io server disconnect')).toBe(500);
});

test('closing cancels a pending reconnection', () => {
  socket.emit('connect_error');

  workspaceSocket.close();
  jest.runOnlyPendingTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
