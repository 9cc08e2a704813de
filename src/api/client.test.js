import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { CREDENTIALS, createFakeServer } from '../../test/support/fakeServer';
import { createPhone } from '../../test/support/phone';
import { startSignedInRuntime } from '../../test/support/startRuntime';
import { ApiError } from './ApiError';
import { runWithAccessToken, sendRequest } from './client';

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

let server;
let runtime;

beforeEach(async () => {
  server = await createFakeServer();
  runtime = await startSignedInRuntime(createPhone(server));
  // Without the sync engine, the only requests are the test's own.
  runtime.stop();
});

const countRequests = async (line) =>
  (await server.listRequests()).filter((request) => request.line === line).length;
const isSignedIn = () => runtime.store.getState().session.accountId !== null;

test('a 5xx is retried twice', async () => {
  await server.scriptResponse('GET /time-entries', UNAVAILABLE);

  await expect(sendRequest({ url: '/time-entries' })).rejects.toMatchObject({ code: 'unavailable' });

  expect(await countRequests('GET /time-entries')).toBe(3);
});

test('a request times out after 15 seconds, and is retried twice', async () => {
  const adapter = jest.fn((config) =>
    Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED, config)),
  );

  await expect(sendRequest({ url: '/time-entries', adapter })).rejects.toMatchObject({ code: 'timeout' });

  expect(adapter.mock.calls.map(([config]) => config.timeout)).toEqual([15_000, 15_000, 15_000]);
});

test('a refusal is not retried', async () => {
  await server.scriptResponse('GET /time-entries', { status: 403, body: { code: 'forbidden' } });

  await expect(sendRequest({ url: '/time-entries' })).rejects.toMatchObject({ code: 'forbidden' });

  expect(await countRequests('GET /time-entries')).toBe(1);
});

test('a write that is retried after a lost response takes effect once', async () => {
  await server.scriptResponse('POST /tasks', { ...UNAVAILABLE, count: 1, isApplied: true });

  await sendRequest({
    method: 'POST',
    url: '/tasks',
    data: { boardId: server.directory.boards[0].id, title: 'A' },
  });

  expect((await server.fetchJson('GET', '/tasks')).items).toHaveLength(1);
});

test('five requests that get 401 together share one refresh', async () => {
  await server.expireAccessTokens();

  const pages = await Promise.all(Array.from({ length: 5 }, () => sendRequest({ url: '/time-entries' })));

  expect(pages.map((page) => page.items)).toEqual([[], [], [], [], []]);
  expect(await countRequests('POST /auth/refresh')).toBe(1);
});

test('a refresh that fails for now keeps the session', async () => {
  await server.expireAccessTokens();
  await server.scriptResponse('POST /auth/refresh', { status: 504 });

  await expect(sendRequest({ url: '/time-entries' })).rejects.toMatchObject({ status: 504 });

  expect(isSignedIn()).toBe(true);
});

test('a rejected refresh token signs out', async () => {
  await server.expireAccessTokens();
  await server.scriptResponse('POST /auth/refresh', { status: 401, body: { code: 'unauthorized' } });

  await expect(sendRequest({ url: '/time-entries' })).rejects.toMatchObject({ code: 'unauthorized' });

  await waitFor(() => expect(isSignedIn()).toBe(false));
});

test("a captive portal's page is an error, not data", async () => {
  await server.scriptResponse('GET /time-entries', { body: '<html>Sign in to Wi-Fi</html>' });

  await expect(sendRequest({ url: '/time-entries' })).rejects.toMatchObject({ code: 'unexpected_response' });
});

test('a 401 that a new access token does not cure signs out', async () => {
  await server.scriptResponse('GET /time-entries', { status: 401, body: { code: 'unauthorized' } });

  await expect(sendRequest({ url: '/time-entries' })).rejects.toMatchObject({ code: 'unauthorized' });

  await waitFor(() => expect(isSignedIn()).toBe(false));
  expect(await countRequests('POST /auth/refresh')).toBe(1);
});

test("a request that gets 401 after another account has signed in is not sent with that account's token", async () => {
  const sendAsAccountChanges = jest.fn(async () => {
    await runtime.signOut();
    await runtime.signIn({ ...CREDENTIALS, email: 'piotr@example.com' });
    throw new ApiError({ code: 'unauthorized', status: 401, message: 'The access token is revoked' });
  });

  await expect(runWithAccessToken(sendAsAccountChanges)).rejects.toMatchObject({ status: 401 });

  expect(sendAsAccountChanges).toHaveBeenCalledTimes(1);
  expect(isSignedIn()).toBe(true);
});
