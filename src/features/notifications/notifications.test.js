import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServer } from '../../../test/support/fakeServer';
import { createPhone } from '../../../test/support/phone';
import { openSection, pressButton, renderApp, renderSignedInApp } from '../../../test/support/renderApp';
import { startSignedInRuntime, stopRuntime } from '../../../test/support/startRuntime';
import { workspaceSelected } from '../../store';

async function createPhoneWithServer({ workspaceCount, ...gatewayState } = {}) {
  const server = await createFakeServer({ workspaceCount });
  const phone = createPhone(server);
  const pushGateway = Object.assign(phone.services.pushGateway, gatewayState);
  await server.scriptResponse('POST /notifications/.*read', { status: 204 });
  return { server, phone, pushGateway };
}

function buildNotification(server, fields = {}) {
  return {
    id: crypto.randomUUID(),
    workspaceId: server.memberships[0].id,
    kind: 'comment',
    group: 'task',
    title: 'Comment on “Basket”',
    body: 'Piotr Nowak: Ship it',
    target: { screen: 'Settings', params: {} },
    readAt: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

function waitForRequest(server, expectedRequest) {
  return waitFor(async () =>
    expect(await server.listRequests()).toContainEqual(expect.objectContaining(expectedRequest)),
  );
}

afterEach(() => {
  AppState.currentState = 'active';
});

test('a notification that arrives by socket and by push shows once', async () => {
  const { server, phone, pushGateway } = await createPhoneWithServer();
  await renderSignedInApp(phone);
  const notification = buildNotification(server);

  act(() => {
    phone.socket.receiveEvent('notification:new', notification);
    pushGateway.emitPush(notification);
  });

  expect(pushGateway.tray).toEqual([notification]);
});

test.each([
  ['active', 0],
  ['background', 1],
])(
  'with the app %s, a notification about the current screen puts %i into the tray',
  async (state, expectedCount) => {
    const { server, phone, pushGateway } = await createPhoneWithServer();
    await renderSignedInApp(phone);
    AppState.currentState = state;

    act(() => pushGateway.emitPush(buildNotification(server, { target: { screen: 'MyDay', params: {} } })));

    expect(pushGateway.tray).toHaveLength(expectedCount);
  },
);

test('a notification that was read on another phone leaves the tray', async () => {
  const { server, phone, pushGateway } = await createPhoneWithServer();
  await renderSignedInApp(phone);
  const notification = buildNotification(server);
  act(() => pushGateway.emitPush(notification));

  act(() => phone.socket.receiveEvent('notification:cleared', { notificationIds: [notification.id] }));

  expect(pushGateway.tray).toEqual([]);
});

test('a notification of another workspace opens its screen there from a cold start', async () => {
  const { server, phone, pushGateway } = await createPhoneWithServer({ workspaceCount: 2 });
  const [firstWorkspace, secondWorkspace] = server.memberships;
  const runtime = await startSignedInRuntime(phone);
  runtime.store.dispatch(workspaceSelected(firstWorkspace.id));
  await stopRuntime(runtime);

  pushGateway.tap(buildNotification(server, { workspaceId: secondWorkspace.id }));
  renderApp(phone);

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.getByText(secondWorkspace.name)).toBeOnTheScreen();
});

describe("another workspace's notification, opened over unsaved input,", () => {
  let secondWorkspace;

  beforeEach(async () => {
    const { server, phone, pushGateway } = await createPhoneWithServer({ workspaceCount: 2 });
    secondWorkspace = server.memberships[1];
    const runtime = await startSignedInRuntime(phone);
    runtime.store.dispatch(workspaceSelected(server.memberships[0].id));
    await stopRuntime(runtime);
    pushGateway.tap(buildNotification(server, { target: { screen: 'ChangePassword' } }));
    renderApp(phone);
    const input = await screen.findByLabelText('Current password');
    await act(async () => fireEvent.changeText(input, 'typed'));

    act(() => pushGateway.tap(buildNotification(server, { workspaceId: secondWorkspace.id })));
  });

  test('leaves the input to a member who keeps editing', async () => {
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Current password')).toHaveDisplayValue('typed');
  });

  test('opens once the input is discarded', async () => {
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByText(secondWorkspace.name)).toBeOnTheScreen();
  });
});

test('a notification of a workspace that the member has left says so', async () => {
  const { server, phone, pushGateway } = await createPhoneWithServer();
  await renderSignedInApp(phone);

  act(() => pushGateway.tap(buildNotification(server, { workspaceId: crypto.randomUUID() })));

  expect(await screen.findByText('You no longer have access to this workspace.')).toBeOnTheScreen();
});

test('pressing a notification in the list opens its screen and marks it read', async () => {
  const { server, phone } = await createPhoneWithServer();
  const notification = buildNotification(server);
  await server.scriptResponse('GET /notifications', { body: { items: [notification], nextCursor: null } });
  await server.scriptResponse('GET /notifications/unread-count', { body: { unreadCount: 1 } });
  await renderSignedInApp(phone);

  await pressButton('Notifications, 1 unread');
  await pressButton(/Ship it/);

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  await waitForRequest(server, { line: `POST /notifications/${notification.id}/read` });
});

test('the push token is registered once the server is reachable', async () => {
  const { server, phone } = await createPhoneWithServer({ token: 'device-token' });
  await renderSignedInApp(phone);

  act(() => phone.socket.receiveEvent('connect'));

  await waitForRequest(server, {
    line: 'POST /devices',
    body: { token: 'device-token', platform: 'android' },
  });
});

test('refused permission shows a notice on My Day that opens the system settings', async () => {
  const { phone, pushGateway } = await createPhoneWithServer({ isGranted: false });
  await renderSignedInApp(phone);

  await pressButton('Open settings');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(pushGateway.hasOpenedSettings).toBe(true);
});

test('a toggle that cannot be saved reverts and shows the cause', async () => {
  const { server, phone } = await createPhoneWithServer();
  const setting = { kind: 'comment', group: 'task', label: 'Comments', enabled: true };
  await server.scriptResponse('GET /notification-settings', { body: { items: [setting] } });
  await server.scriptResponse('PUT .*', { status: 429, body: { code: 'rate_limited', message: 'Scripted' } });
  await renderSignedInApp(phone);
  await openSection('Settings');
  await pressButton(/Notification settings/);

  fireEvent.press(await screen.findByRole('switch', { name: 'Comments' }));

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Comments' })).toBeChecked());
});

test('sign-out empties the tray and the downloads', async () => {
  const { server, phone, pushGateway } = await createPhoneWithServer();
  const runtime = await startSignedInRuntime(phone);
  await pushGateway.present(buildNotification(server));

  await runtime.signOut();

  expect(pushGateway.tray).toEqual([]);
  expect(phone.services.fileSystem.clearDownloads).toHaveBeenCalled();
});
