import { CREDENTIALS, createFakeServer } from '../../test/support/fakeServer';
import { startOfflineApp } from '../../test/support/offlineApp';
import { workspaceSelected } from '../store';
import { selectPendingMutations } from './index';

const getServerTitle = async (server) => (await server.listTasks())[0].title;

describe('with an edit queued and an expired access token', () => {
  let server;
  let app;

  beforeEach(async () => {
    server = await createFakeServer();
    const task = await server.createTask({ title: 'Original' });
    app = await startOfflineApp(server);
    await app.disconnect();
    app.editTask(task.id, { title: 'Queued' });
    await server.expireAccessTokens();
  });

  async function rejectRefreshToken() {
    await server.scriptResponse('POST /auth/refresh', { status: 401, body: { code: 'unauthorized' } });
    await app.reconnect();
    await server.clearScripts();
  }

  test('a refresh that times out keeps the session and the queue', async () => {
    await server.scriptResponse('POST /auth/refresh', { status: 408, body: { code: 'timeout' } });

    await app.reconnect();

    expect(app.select(({ session }) => session.accountId)).not.toBeNull();
    expect(app.select(selectPendingMutations)).toHaveLength(1);
  });

  test('after a rejected refresh token, the same member signs in and the queue is sent', async () => {
    await rejectRefreshToken();
    expect(app.select(({ session }) => session.accountId)).toBeNull();

    await app.runtime.signIn(CREDENTIALS);
    await app.catchUp();

    expect(await getServerTitle(server)).toBe('Queued');
  });

  test('after a rejected refresh token, another account neither sees nor sends the queue', async () => {
    await rejectRefreshToken();

    await app.runtime.signIn({ ...CREDENTIALS, email: 'piotr@example.com' });
    await app.catchUp();

    expect(app.getQueue()).toMatchObject({ mutations: [], rejections: [] });
    expect(await getServerTitle(server)).toBe('Original');
  });
});

test('queued changes still sync after a switch of workspace', async () => {
  const server = await createFakeServer({ workspaceCount: 2 });
  const [firstWorkspace, secondWorkspace] = server.memberships;
  const task = await server.createTask({ title: 'Original' });
  const app = await startOfflineApp(server);
  app.dispatch(workspaceSelected(firstWorkspace.id));
  await app.catchUp();
  await app.disconnect();
  app.editTask(task.id, { title: 'Queued' });

  app.dispatch(workspaceSelected(secondWorkspace.id));
  await app.reconnect();

  expect(await getServerTitle(server)).toBe('Queued');
});
