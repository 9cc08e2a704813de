import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

let server;
let phone;

beforeEach(async () => {
  server = await createFakeServer();
  phone = createPhone(server);
});

function buildTaskHit({ id, title }) {
  return { id, title, context: 'Website', excerpt: '', target: { screen: 'Task', params: { taskId: id } } };
}

function scriptTaskGroup(task) {
  const groups = [{ kind: 'tasks', items: [buildTaskHit(task)], hasMore: true }];
  return server.scriptResponse('GET /search$', { body: { groups } });
}

async function searchFor(text) {
  await openSection('Search');
  fireEvent.changeText(await screen.findByLabelText('Search the workspace'), text);
}

test('a hit opens its record', async () => {
  await scriptTaskGroup(await server.createTask({ title: 'New logo', description: 'Use the orange' }));
  await renderSignedInApp(phone);

  await searchFor('logo');
  await pressButton(/New logo/);

  expect(await screen.findByText('Use the orange')).toBeOnTheScreen();
});

test('"Show all" lists the hits of that kind', async () => {
  await scriptTaskGroup({ id: 'first', title: 'New logo' });
  const items = [buildTaskHit({ id: 'sixth', title: 'Old logo' })];
  await server.scriptResponse('GET /search/tasks', { body: { items, nextCursor: null } });
  await renderSignedInApp(phone);

  await searchFor('logo');
  await pressButton('Show all');

  expect(await screen.findByRole('button', { name: /Old logo/ })).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  await server.scriptResponse('GET /search$', { status: 400, body: { code: 'internal_error' } });
  await renderSignedInApp(phone);
  await searchFor('logo');
  await screen.findByText('Couldn’t load this');

  await server.clearScripts();
  await scriptTaskGroup({ id: 'first', title: 'New logo' });
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /New logo/ })).toBeOnTheScreen();
});
