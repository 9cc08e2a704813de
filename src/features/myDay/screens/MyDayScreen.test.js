import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { pressButton, pressByRole, renderSignedInApp } from '../../../../test/support/renderApp';
import { addDays, convertToCalendarDate, getDayBounds } from '../../../domain/dates';

const TODAY = convertToCalendarDate(Date.now());

let server;
let phone;

beforeEach(async () => {
  server = await createFakeServer();
  phone = createPhone(server);
});

async function createPlannedTask(title, { planDate = TODAY, plannedMin = 60 } = {}) {
  const task = await server.createTask({ title });
  await server.fetchJson('PUT', `/day-plan/${planDate}/tasks/${task.id}`, { plannedMin });
  return task;
}

/** Logs time between two offsets from today's midnight, in minutes. */
function logMinutes(task, startOffset, stopOffset) {
  const [dayStart] = getDayBounds(TODAY);
  const [startedAt, stoppedAt] = [startOffset, stopOffset].map((offset) =>
    new Date(dayStart + offset * 60_000).toISOString(),
  );
  return server.fetchJson('POST', '/time-entries', { taskId: task.id, startedAt, stoppedAt });
}

const listPlanItems = async () => (await server.fetchJson('POST', `/day-plan/${TODAY}/carry-over`)).items;
const listEntries = async () => (await server.fetchJson('GET', '/time-entries')).items;

test('a task from an earlier day shows the date that it came from', async () => {
  await createPlannedTask('Review the contract', { planDate: '2025-05-03' });

  await renderSignedInApp(phone);

  expect(await screen.findByText('from 3 May 2025')).toBeOnTheScreen();
});

test('starting a second timer stops the first and saves its minutes', async () => {
  const first = await createPlannedTask('First');
  await createPlannedTask('Second');
  const startedAt = new Date(Date.now() - 25 * 60_000 + 20_000).toISOString();
  await server.fetchJson('POST', '/time-entries', { taskId: first.id, startedAt });
  await renderSignedInApp(phone);

  await pressButton('Start timer: Second');

  await waitFor(async () =>
    expect(await listEntries()).toMatchObject([
      { taskTitle: 'First', minutes: 25 },
      { taskTitle: 'Second', stoppedAt: null },
    ]),
  );
});

test('90 logged minutes against a 60-minute plan is over plan', async () => {
  const task = await createPlannedTask('Layout');
  await logMinutes(task, 0, 90);

  await renderSignedInApp(phone);

  expect(await screen.findByText('Over plan')).toBeOnTheScreen();
});

test('marking a task done saves it in the last column', async () => {
  await createPlannedTask('Layout');
  await renderSignedInApp(phone);

  await pressByRole('checkbox', 'Done: Layout');

  expect(await screen.findByText('Today · 1 of 1 done')).toBeOnTheScreen();
  await waitFor(async () => expect(await listPlanItems()).toMatchObject([{ task: { status: 'done' } }]));
});

test('planned time accepts a decimal comma', async () => {
  await createPlannedTask('Layout');
  await renderSignedInApp(phone);
  fireEvent.press(await screen.findByText('0:00 of 1:00'));

  fireEvent.changeText(await screen.findByLabelText('Planned time'), '1,5h');
  await pressButton('Save');

  await waitFor(async () => expect(await listPlanItems()).toMatchObject([{ plannedMin: 90 }]));
});

test('removing a task empties the plan', async () => {
  await createPlannedTask('Layout');
  await renderSignedInApp(phone);
  fireEvent.press(await screen.findByText('0:00 of 1:00'));

  await pressButton('Remove from today');

  expect(await screen.findByText('No tasks planned today')).toBeOnTheScreen();
  await waitFor(async () => expect(await listPlanItems()).toEqual([]));
});

test('the add sheet suggests an assigned task that is due soon', async () => {
  await server.createTask({
    title: 'Estimate',
    performerId: server.memberId,
    deadline: addDays(TODAY, 1),
    estimateMin: 45,
  });
  await renderSignedInApp(phone);
  await pressButton('Add from boards');

  await pressByRole('checkbox', /Estimate/);

  expect(screen.getByText('Due soon')).toBeOnTheScreen();
  await waitFor(async () => expect(await listPlanItems()).toMatchObject([{ plannedMin: 45 }]));
});

test('the add sheet creates and plans a task', async () => {
  await renderSignedInApp(phone);
  await pressButton('Add from boards');

  fireEvent.changeText(await screen.findByLabelText('Find or create a task'), 'Call the printer');
  await pressButton(/Create “Call the printer”/);

  await waitFor(async () =>
    expect(await listPlanItems()).toMatchObject([{ task: { title: 'Call the printer' } }]),
  );
});

test('a first load that fails shows the cause instead of an empty plan', async () => {
  await server.scriptResponse('POST /day-plan/.*', { status: 503, body: { code: 'unavailable' } });

  await renderSignedInApp(phone);

  expect(await screen.findByText('The server is unavailable. Try again in a moment.')).toBeOnTheScreen();
});

test.each([
  [66, 'Within plan'],
  [67, 'Over plan'],
])('%i logged minutes against a 60-minute plan read "%s"', async (minutes, expectedText) => {
  await logMinutes(await createPlannedTask('Layout'), 0, minutes);

  await renderSignedInApp(phone);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('with no plan, the logged time shows without a verdict', async () => {
  await logMinutes(await server.createTask({ title: 'Layout' }), 0, 45);

  await renderSignedInApp(phone);

  expect(await screen.findByText('45 min')).toBeOnTheScreen();
  expect(screen.queryByText(/(Within|Over) plan/)).toBeNull();
});

test("today's entries show each one's share of the day", async () => {
  await logMinutes(await server.createTask({ title: 'Night shift' }), -30, 60);
  await renderSignedInApp(phone);

  await pressButton(/^Logged/);

  const row = await screen.findByRole('button', { name: 'Night shift' });
  expect(within(row).getByText(/23:30 – 01:00$/)).toBeOnTheScreen();
  expect(within(row).getByText('1:00')).toBeOnTheScreen();
});

test("an entry of a deleted task opens its form from today's entries", async () => {
  const task = await server.createTask({ title: 'Layout' });
  await logMinutes(task, 0, 45);
  await server.fetchJson('DELETE', `/tasks/${task.id}`);
  await renderSignedInApp(phone);
  await pressButton(/^Logged/);

  await pressButton(/^Layout/);

  expect(await screen.findByRole('heading', { name: 'Edit time' })).toBeOnTheScreen();
});

describe('with a timer on a task that is not planned', () => {
  let task;

  beforeEach(async () => {
    task = await server.createTask({ title: 'Layout' });
    await server.fetchJson('POST', '/time-entries', { taskId: task.id, startedAt: new Date().toISOString() });
    await renderSignedInApp(phone);
    await screen.findByRole('button', { name: 'Stop timer: Layout' });
  });

  test('the timer shows the new title after a rename', async () => {
    await server.updateTask(task.id, { title: 'Checkout' });

    act(() => void phone.socket.receiveEvent('task:changed', { taskId: task.id, boardId: task.boardId }));

    expect(await screen.findByRole('button', { name: 'Stop timer: Checkout' })).toBeOnTheScreen();
  });

  test('the timer opens its task', async () => {
    await pressButton(/Timer running/);

    expect(await screen.findByRole('heading', { name: 'Task' })).toBeOnTheScreen();
  });
});
