import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { pressButton, pressByRole, renderApp, renderSignedInApp } from '../../../../test/support/renderApp';

let server;
let phone;

beforeEach(async () => {
  server = await createFakeServer();
  phone = createPhone(server);
});

async function openBoard() {
  await pressByRole('tab', 'Boards');
  await pressButton(/Website/);
  await screen.findByLabelText('In progress');
}

async function moveCardBySheet(title, columnTitle) {
  fireEvent(screen.getByText(title), 'accessibilityAction');
  await pressByRole('radio', columnTitle);
}

async function scriptLargeBoard() {
  const task = await server.createTask({ title: 'Card 0' });
  const items = Array.from({ length: 500 }, (_, index) =>
    index === 0
      ? task
      : { ...task, id: `task-${index}`, title: `Card ${index}`, position: task.position + index },
  );
  const body = { items, doneSince: task.createdAt, olderDoneCount: 0 };
  await server.scriptResponse('GET /boards/.*/tasks', { body });
}

test('moving a card to the last column sets doneAt', async () => {
  await server.createTask({ title: 'Basket' });
  await renderSignedInApp(phone);
  await openBoard();

  await moveCardBySheet('Basket', 'Done');

  await waitFor(async () => expect(await server.listTasks()).toMatchObject([{ doneAt: expect.any(String) }]));
});

test('a performer filter is still applied after a restart', async () => {
  await server.createTask({ title: 'Mine', performerId: server.memberId });
  await server.createTask({ title: 'Nobody’s' });
  const view = await renderSignedInApp(phone);
  await openBoard();
  await pressButton('Filters');
  await pressButton('Performer');
  await pressByRole('radio', /Anna Shevchuk/);
  await pressButton('Apply');
  await screen.findByRole('tab', { name: 'New 1' });

  view.unmount();
  renderApp(phone);
  await openBoard();

  expect(screen.getByText('Mine')).toBeOnTheScreen();
  expect(screen.queryByText('Nobody’s')).toBeNull();
});

test('a task event updates the open board', async () => {
  const task = await server.createTask({ title: 'Basket' });
  await renderSignedInApp(phone);
  await openBoard();

  await server.updateTask(task.id, { status: 'review' });
  act(() => void phone.socket.receiveEvent('task:changed', { taskId: task.id, boardId: task.boardId }));

  expect(await within(screen.getByLabelText('Review')).findByText('Basket')).toBeOnTheScreen();
});

test('a screen reader moves a card down its column', async () => {
  for (const title of ['First', 'Second', 'Third']) {
    await server.createTask({ title });
  }
  await renderSignedInApp(phone);
  await openBoard();

  fireEvent(await screen.findByText('First'), 'accessibilityAction');
  await pressButton('One card down');

  expect(await screen.findByText('Now card 2 of 3')).toBeOnTheScreen();
  await waitFor(async () => {
    const { items } = await server.fetchJson('GET', `/boards/${server.directory.boards[0].id}/tasks`);
    expect(items.map(({ title }) => title)).toEqual(['Second', 'First', 'Third']);
  });
});

test('a board of 500 tasks renders only the cards near the screen', async () => {
  await scriptLargeBoard();
  await renderSignedInApp(phone);

  await openBoard();

  expect(screen.getByRole('tab', { name: 'New 500' })).toBeOnTheScreen();
  expect(screen.getAllByText(/^Card \d+$/).length).toBeLessThan(30);
});

test('moving a card re-renders no other card', async () => {
  await scriptLargeBoard();
  await renderSignedInApp(phone);
  await openBoard();
  await act(() => phone.setOnline(false));
  // A component that renders again gives its elements new props objects.
  const listOtherCardProps = () => screen.getAllByText(/^Card [1-4]$/).map((element) => element.props);
  const propsBeforeMove = listOtherCardProps();

  await moveCardBySheet('Card 0', 'Review');

  await screen.findByRole('tab', { name: 'Review 1' });
  expect(listOtherCardProps().filter((props) => !propsBeforeMove.includes(props))).toEqual([]);
});
