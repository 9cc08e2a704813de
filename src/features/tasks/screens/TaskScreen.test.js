import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { pressButton, pressByRole, renderSignedInApp } from '../../../../test/support/renderApp';

let server;
let phone;

beforeEach(async () => {
  server = await createFakeServer();
  phone = createPhone(server);
});

async function openTask(fields = {}) {
  const task = await server.createTask({ title: 'Basket', performerId: server.memberId, ...fields });
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Boards');
  await pressByRole('tab', 'My tasks');
  fireEvent.press(await screen.findByText('Basket'));
  await screen.findByRole('heading', { name: 'Basket' });
  return task;
}

async function saveTitle(title) {
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await pressButton('Save');
}

const waitForServerTasks = (expected) =>
  waitFor(async () => expect(await server.listTasks()).toMatchObject(expected));

test('a title edited offline is saved after reconnecting', async () => {
  await openTask();
  await act(() => phone.setOnline(false));
  await pressButton('Edit task');
  await saveTitle('Checkout');
  await screen.findByRole('heading', { name: 'Checkout' });

  await act(() => phone.setOnline(true));

  await waitForServerTasks([{ title: 'Checkout' }]);
});

test('a title of 201 characters gets a field error', async () => {
  await openTask();
  await pressButton('Edit task');

  await saveTitle('a'.repeat(201));

  expect(await screen.findByText('Use at most 200 characters.')).toBeOnTheScreen();
});

test("a form that was open during a colleague's edit does not overwrite it", async () => {
  const task = await openTask();
  await pressButton('Edit task');
  await server.updateTask(task.id, { title: 'Theirs' });
  act(() => void phone.socket.receiveEvent('task:changed', { taskId: task.id, boardId: task.boardId }));
  await screen.findAllByText('Theirs', { includeHiddenElements: true });

  await saveTitle('Mine');

  expect(await screen.findByText('1 change not saved · Review')).toBeOnTheScreen();
  await waitForServerTasks([{ title: 'Theirs' }]);
});

test('Undo restores a deleted task', async () => {
  await openTask();
  await pressButton('More actions');
  await pressButton('Delete task');
  await waitForServerTasks([]);

  await pressButton('Undo');

  await waitForServerTasks([{ title: 'Basket' }]);
});

test('ticking a checklist item saves it', async () => {
  await openTask({ checklist: [{ title: 'Address form' }] });

  await pressByRole('checkbox', 'Address form');

  await waitForServerTasks([{ checklist: [{ done: true }] }]);
});

test('a template fills a new task', async () => {
  const template = {
    id: 'release',
    title: 'Release',
    description: '',
    estimateMin: 90,
    checklist: ['Deploy'],
  };
  await server.scriptResponse('GET /task-templates', { body: { items: [template], nextCursor: null } });
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Boards');
  await pressButton('New task');

  await pressByRole('tab', 'Release');
  await screen.findByDisplayValue('Deploy');
  await pressButton('Create task');

  await waitForServerTasks([
    { title: 'Release', estimateMin: 90, checklist: [{ title: 'Deploy', done: false }] },
  ]);
});

test('a template asks before it replaces a typed checklist', async () => {
  const template = { id: 'release', title: 'Release', description: '', estimateMin: 0, checklist: [] };
  await server.scriptResponse('GET /task-templates', { body: { items: [template], nextCursor: null } });
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Boards');
  await pressButton('New task');
  await pressButton('Add item');
  fireEvent.changeText(await screen.findByLabelText('Item 1'), 'Call the client');

  await pressByRole('tab', 'Release');

  expect(await screen.findByText('Replace what you typed?')).toBeOnTheScreen();
});

test('the Performer row reassigns the task', async () => {
  await openTask();

  await pressButton(/^Performer/);
  await pressByRole('radio', 'Unassigned');

  await waitForServerTasks([{ performerId: null }]);
});

test('Undo returns a task that was marked as done to its column', async () => {
  await openTask({ status: 'review' });
  await pressButton('Mark as done');
  await waitForServerTasks([{ status: 'done' }]);

  await pressButton('Undo');

  await waitForServerTasks([{ status: 'review', doneAt: null }]);
});

test('a bulk change on a board that is not loaded refreshes My tasks', async () => {
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Boards');
  await pressByRole('tab', 'My tasks');
  await screen.findByText('No open tasks');
  const task = await server.createTask({ title: 'Basket', performerId: server.memberId });

  act(() => void phone.socket.receiveEvent('board:changed', { boardId: crypto.randomUUID() }));

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});
