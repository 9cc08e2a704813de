// The fixture is what release 0.1.0 stored. Never edit it: if a test here fails, add a migration.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import STORED_VALUES from '../../test/fixtures/storageVersion1.json';
import { createFakeServer } from '../../test/support/fakeServer';
import { createPhone } from '../../test/support/phone';
import { renderApp } from '../../test/support/renderApp';
import { startRuntime } from '../../test/support/startRuntime';
import { selectRunningEntry, selectTodayItems, selectWorkspaceData } from '../sync';

const STORED_SERVER_URL = 'https://crewday.example.com';
const STORED_AT = Date.parse('2027-01-11T05:00:00Z');
const MEMBER_ID = '27db64a8-bb3f-4581-95da-094838e270f1';
const LAYOUT_TASK_ID = 'b3e1f3aa-ba0c-47cf-a3ba-cfd446a9ed9e';
const UUID_PATTERN = /[0-9a-f-]{36}/;

let server;
let phone;

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(STORED_AT);
  server = await createFakeServer();
  phone = createPhone(server);
  await phone.setOnline(false);
  await phone.services.secureStorage.setItem('refreshToken', 'stored refresh token');
  for (const [key, value] of Object.entries(STORED_VALUES)) {
    const texts = [key, JSON.stringify(value)];
    await AsyncStorage.setItem(...texts.map((text) => text.replace(STORED_SERVER_URL, server.url)));
  }
});

afterEach(() => Date.now.mockRestore());

const readStoredState = async () => (await startRuntime(phone)).store.getState();

test('the preferences open', async () => {
  expect((await readStoredState()).preferences).toMatchObject({ language: 'en', colorScheme: 'dark' });
});

test('the drafts and filters open', async () => {
  expect((await readStoredState()).memberValues[MEMBER_ID]).toMatchObject({
    [`commentDraft:${LAYOUT_TASK_ID}`]: 'Half a thought',
    'chatDraft:5b0e7a52-5d0c-4a55-9b39-2a3f1a7c9d10': { text: 'See you at' },
    'wikiDraft:new': { title: 'Handbook' },
    assistantDraft: 'What is due',
    taskFilters: { performerId: MEMBER_ID },
  });
});

test('the timer is still running', async () => {
  expect(selectRunningEntry(await readStoredState())).toMatchObject({
    taskId: LAYOUT_TASK_ID,
    startedAt: '2027-01-11T04:51:46.662Z',
  });
});

test('the cache opens with the queued changes applied', async () => {
  const state = await readStoredState();

  const { directory, tasks, comments, timeEntries, loadedBoards } = selectWorkspaceData(state);
  const listValues = (records, name) => Object.values(records).map((record) => record[name]);
  expect({
    boardNames: listValues(directory.boards, 'name'),
    loadedBoardCount: Object.keys(loadedBoards).length,
    taskTitles: listValues(tasks, 'title').sort(),
    commentTexts: listValues(comments, 'text'),
    entryMinutes: listValues(timeEntries, 'minutes'),
    plannedMinutes: listValues(selectTodayItems(state), 'plannedMin'),
  }).toEqual({
    boardNames: ['Web', 'Print'],
    loadedBoardCount: 2,
    taskTitles: ['Call the printer', 'Checkout layout', 'Old draft', 'Supply contract'],
    commentTexts: ['First remark, edited', 'Ready for review'],
    entryMinutes: [40, 20, 0],
    plannedMinutes: [45, 60],
  });
});

test('each queued change is sent, in order', async () => {
  const runtime = await startRuntime(phone);
  await server.scriptResponse('(?!POST /auth).*', { status: 403, body: { code: 'forbidden' } });

  await phone.setOnline(true);
  await runtime.catchUp();

  const [, ...requests] = await server.listRequests();
  const expectedRequests = [
    ['POST /day-plan/2027-01-11/carry-over', null],
    ['POST /boards', { name: 'Print' }],
    ['PATCH /boards/{id}', { name: 'Web', updatedAt: '2027-01-11T04:51:46.119680Z' }],
    ['POST /tasks', { id: '1a4e941a-9dd4-4b11-bee7-602cd964a5fc', title: 'Call the printer' }],
    ['PATCH /tasks/{id}', { title: 'Checkout layout', updatedAt: '2027-01-11T04:51:46.190793Z' }],
    ['PUT /day-plan/2027-01-11/tasks/{id}', { plannedMin: 60 }],
    ['DELETE /day-plan/2027-01-11/tasks/{id}', null],
    ['DELETE /tasks/{id}', null],
    ['POST /tasks/{id}/restore', null],
    ['POST /tasks/{id}/comments', { text: 'Ready for review' }],
    ['PATCH /comments/{id}', { text: 'First remark, edited' }],
    ['DELETE /comments/{id}', null],
    ['PATCH /time-entries/{id}', { stoppedAt: '2027-01-11T01:40:00.000Z' }],
    ['DELETE /time-entries/{id}', null],
    ['POST /time-entries/{id}/stop', { stoppedAt: '2027-01-11T03:20:00.000Z' }],
    ['POST /time-entries', { taskId: LAYOUT_TASK_ID, startedAt: '2027-01-11T04:51:46.662Z' }],
  ];
  expect(
    requests
      .slice(0, expectedRequests.length)
      .map(({ line, body }) => [line.replace(UUID_PATTERN, '{id}'), body]),
  ).toMatchObject(expectedRequests);
});

test('My Day shows the "Not saved" text and the count of waiting changes', async () => {
  renderApp(phone);

  expect(await screen.findByText(/Contract, my wording/)).toBeOnTheScreen();
  expect(await screen.findByText('Offline · 15 changes waiting to sync')).toBeOnTheScreen();
});
