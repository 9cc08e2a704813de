import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { startOfflineApp } from '../../../../test/support/offlineApp';
import { pressButton, renderApp } from '../../../../test/support/renderApp';
import { stopRuntime } from '../../../../test/support/startRuntime';
import { createEntry } from '../../../sync';

let server;
let app;
let task;

beforeEach(async () => {
  server = await createFakeServer();
  task = await server.createTask({ title: 'Layout', performerId: server.memberId });
  app = await startOfflineApp(server);
  await app.disconnect();
});

async function reconnectAndRender() {
  await app.reconnect();
  await stopRuntime(app.runtime);
  renderApp(app.phone);
  await screen.findByText('Not saved');
}

test('a refused edit shows each chosen value', async () => {
  app.editTask(task.id, { status: 'review', performerId: null, deadline: '2025-05-03', estimateMin: 90 });
  await server.updateTask(task.id, { title: 'Theirs' });

  await reconnectAndRender();

  const lines = screen.getAllByText(/^(Column|Performer|Deadline|Estimate):/);
  expect(lines.map((line) => line.props.children)).toEqual([
    'Column: Review',
    'Performer: none',
    'Deadline: 3 May 2025',
    'Estimate: 1 h 30 min',
  ]);
});

test('refused time shows its start and end', async () => {
  app.dispatch(createEntry(task, { startedAt: '2025-05-03T07:00:00Z', stoppedAt: '2025-05-03T07:40:00Z' }));
  await server.scriptResponse('POST /time-entries', { status: 403, body: { code: 'forbidden' } });

  await reconnectAndRender();

  expect(screen.getByText('Start: 3 May 2025, 09:00')).toBeOnTheScreen();
  expect(screen.getByText('End: 3 May 2025, 09:40')).toBeOnTheScreen();
});

test('"Apply again" saves the edit and removes the notice', async () => {
  app.editTask(task.id, { title: 'Mine' });
  await server.updateTask(task.id, { title: 'Theirs' });
  await reconnectAndRender();

  await pressButton('Apply again');

  await waitFor(async () => expect(await server.listTasks()).toMatchObject([{ title: 'Mine' }]));
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('an edit of a deleted task keeps its text and offers no "Apply again"', async () => {
  app.editTask(task.id, { title: 'Mine' });
  await server.fetchJson('DELETE', `/tasks/${task.id}`);

  await reconnectAndRender();

  expect(screen.getByText('Your text: “Mine”')).toBeOnTheScreen();
  expect(screen.queryByText('Apply again')).toBeNull();
});

test('"Discard" can be undone', async () => {
  app.editTask(task.id, { title: 'Mine' });
  await server.updateTask(task.id, { title: 'Theirs' });
  await reconnectAndRender();
  await pressButton('Discard');
  expect(screen.queryByText('Your text: “Mine”')).toBeNull();

  await pressButton('Undo');

  expect(await screen.findByText('Your text: “Mine”')).toBeOnTheScreen();
});
