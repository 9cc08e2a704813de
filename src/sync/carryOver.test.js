import { AppState } from 'react-native';

import { createFakeServer } from '../../test/support/fakeServer';
import { startOfflineApp } from '../../test/support/offlineApp';
import { LAST_COLUMN_KEY } from '../domain/columns';
import { deleteTask, planTask, selectTodayItems, unplanTask } from './index';

const MONDAY = '2027-05-03';
const TUESDAY = '2027-05-04';
const THURSDAY = '2027-05-06';

let server;
let app;
let task;

function setPhoneDate(calendarDate) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`${calendarDate}T09:00:00Z`));
}

function resumeOn(calendarDate) {
  setPhoneDate(calendarDate);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  return handleAppStateChange('active');
}

beforeEach(async () => {
  setPhoneDate(MONDAY);
  server = await createFakeServer();
  task = await server.createTask({ title: 'Layout' });
  await server.fetchJson('PUT', `/day-plan/${MONDAY}/tasks/${task.id}`, { plannedMin: 45 });
  app = await startOfflineApp(server);
  await app.disconnect();
});

afterEach(() => Date.now.mockRestore());

test('resuming offline on later days shows the task once, with its first date and minutes', async () => {
  await resumeOn(TUESDAY);
  await resumeOn(THURSDAY);

  expect(app.select(selectTodayItems)).toMatchObject([{ carriedFrom: MONDAY, plannedMin: 45 }]);
});

test.each([
  ['removed', () => app.dispatch(unplanTask(task))],
  ['done', () => app.editTask(task.id, { status: LAST_COLUMN_KEY })],
  ['deleted', () => app.dispatch(deleteTask(task))],
])('a task that was %s offline does not carry', async (_name, changeTask) => {
  changeTask();

  await resumeOn(TUESDAY);

  expect(app.select(selectTodayItems)).toEqual([]);
});

test('a task that was carried and finished offline stays in that day after reconnecting', async () => {
  await resumeOn(TUESDAY);
  app.editTask(task.id, { status: LAST_COLUMN_KEY });

  await app.reconnect();

  expect(app.select(selectTodayItems)).toMatchObject([{ taskId: task.id, carriedFrom: MONDAY }]);
});

test('undoing a removal keeps the carried date', async () => {
  await resumeOn(TUESDAY);

  app.dispatch(unplanTask(task));
  app.dispatch(planTask(task, 45));

  expect(app.select(selectTodayItems)).toMatchObject([{ carriedFrom: MONDAY }]);
});
