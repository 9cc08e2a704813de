import { createFakeServer } from '../../test/support/fakeServer';
import { ATTEMPT_COUNT, startOfflineApp, UNAVAILABLE } from '../../test/support/offlineApp';
import { listColumnTasks } from '../domain/columns';
import {
  createComment,
  createTask,
  deleteTask,
  planTask,
  reapplyRejection,
  rejectionRemoved,
  restoreTask,
  selectOwnEntries,
  selectRunningEntry,
  selectTasksById,
  selectWorkspaceData,
  startTimer,
  stopTimer,
} from './index';

const LOST_RESPONSE = { ...UNAVAILABLE, isApplied: true, count: ATTEMPT_COUNT };

let server;
let app;
let first;
let second;

beforeEach(async () => {
  server = await createFakeServer();
  first = await server.createTask({ title: 'First' });
  second = await server.createTask({ title: 'Second' });
  app = await startOfflineApp(server);
  await app.disconnect();
});

const listServerTitles = async () => (await server.listTasks()).map((task) => task.title);
const listRejectedTitles = () => app.getQueue().rejections.map(({ payload }) => payload.fields.title);

test('a task created offline exists once after a restart and a lost response', async () => {
  app.dispatch(createTask({ boardId: first.boardId, title: 'Third' }));
  await app.restart();
  await server.scriptResponse('POST /tasks', LOST_RESPONSE);

  await app.reconnect();
  await app.catchUp();

  expect(await listServerTitles()).toEqual(['First', 'Second', 'Third']);
  expect(app.getQueue()).toMatchObject({ mutations: [], rejections: [] });
});

test('a title changed twice offline is saved without a conflict', async () => {
  app.editTask(first.id, { title: 'B' });
  app.editTask(first.id, { title: 'C' });

  await app.reconnect();

  expect(await listServerTitles()).toEqual(['C', 'Second']);
  expect(listRejectedTitles()).toEqual([]);
});

test('an edit of a deleted task is not saved and does not block the next', async () => {
  app.editTask(first.id, { title: 'X' });
  app.editTask(second.id, { title: 'Y' });
  await server.fetchJson('DELETE', `/tasks/${first.id}`);

  await app.reconnect();

  expect(listRejectedTitles()).toEqual(['X']);
  expect(await listServerTitles()).toEqual(['Y']);
  expect(app.getQueue().mutations).toEqual([]);
});

describe('when a colleague changed the task first', () => {
  beforeEach(async () => {
    app.editTask(first.id, { title: 'Mine' });
    await server.updateTask(first.id, { title: 'Theirs' });
    await app.reconnect();
    await app.restart();
  });

  test('the server version shows, and "Not saved" keeps the text across a restart', () => {
    expect(app.getTask(first.id).title).toBe('Theirs');
    expect(listRejectedTitles()).toEqual(['Mine']);
  });

  test('"Apply again" saves the text', async () => {
    app.dispatch(reapplyRejection(app.getQueue().rejections[0]));
    await app.catchUp();

    expect(await listServerTitles()).toEqual(['Mine', 'Second']);
    expect(listRejectedTitles()).toEqual([]);
  });

  test('"Discard" removes the text for good', async () => {
    app.dispatch(rejectionRemoved(app.getQueue().rejections[0].id));
    await app.restart();

    expect(listRejectedTitles()).toEqual([]);
  });
});

test("a colleague's comment and logged time cause no conflict", async () => {
  app.editTask(first.id, { title: 'Mine' });
  await server.fetchJson('POST', `/tasks/${first.id}/comments`, { text: 'Looks good' });
  const interval = { startedAt: '2026-05-04T09:00:00Z', stoppedAt: '2026-05-04T09:45:00Z' };
  await server.fetchJson('POST', '/time-entries', { taskId: first.id, ...interval });

  await app.reconnect();

  expect(app.getTask(first.id)).toMatchObject({ title: 'Mine', commentCount: 1, loggedMinutes: 45 });
});

test('a task that was deleted while offline is gone after reconnecting', async () => {
  await server.fetchJson('DELETE', `/tasks/${first.id}`);

  await app.reconnect();

  expect(Object.keys(app.select(selectTasksById))).toEqual([second.id]);
});

test("an edit queued behind a lost response does not overwrite a colleague's", async () => {
  app.editTask(first.id, { title: 'Lost response' });
  app.editTask(first.id, { title: 'Second edit' });
  await server.scriptResponse('PATCH /tasks/.*', { ...LOST_RESPONSE, count: null });
  await app.reconnect();
  await server.updateTask(first.id, { title: 'Theirs' });
  await server.clearScripts();

  await app.catchUp();

  expect(listRejectedTitles()).toEqual(['Second edit']);
  expect(await listServerTitles()).toEqual(['Theirs', 'Second']);
});

test('a change that keeps failing holds back only its own task', async () => {
  app.editTask(first.id, { title: 'Failing' });
  app.editTask(second.id, { title: 'Saved' });
  await server.scriptResponse(`PATCH /tasks/${first.id}`, UNAVAILABLE);

  await app.reconnect();

  expect(await listServerTitles()).toEqual(['First', 'Saved']);
  expect(app.getQueue().mutations).toHaveLength(1);
});

test('a deletion that is undone offline leaves the task editable', async () => {
  app.dispatch(deleteTask(first));
  app.dispatch(restoreTask(first));
  app.editTask(first.id, { title: 'Restored' });

  await app.reconnect();

  expect(await listServerTitles()).toEqual(['Second', 'Restored']);
});

test('deleting a task offline stops its timer at once', () => {
  app.dispatch(startTimer(first));

  app.dispatch(deleteTask(first));

  expect(app.select(selectRunningEntry)).toBeUndefined();
});

test('a comment on a deleted task keeps its text in "Not saved"', async () => {
  app.dispatch(createComment(first, 'Ready for review'));
  await server.fetchJson('DELETE', `/tasks/${first.id}`);

  await app.reconnect();

  expect(app.getQueue().rejections).toMatchObject([{ payload: { fields: { text: 'Ready for review' } } }]);
});

test('100 offline drops into one gap keep their order', () => {
  const titles = Array.from({ length: 100 }, (_, index) => String(index));

  for (const title of titles) {
    const taskId = app.dispatch(createTask({ boardId: first.boardId, title }));
    app.editTask(taskId, { previousTaskId: first.id });
  }

  const columnTasks = listColumnTasks(Object.values(app.select(selectTasksById)), first.boardId, 'new');
  expect(columnTasks.map((task) => task.title)).toEqual(['First', ...titles.reverse(), 'Second']);
});

test('time on a task whose creation is refused is one "Not saved" entry with both ends', async () => {
  const taskId = app.dispatch(createTask({ boardId: first.boardId, title: 'Refused' }));
  app.dispatch(startTimer(app.getTask(taskId)));
  const stopTime = Date.now() + 40 * 60_000;
  app.dispatch(stopTimer(stopTime));
  await server.scriptResponse('POST /tasks', { status: 409, body: { code: 'board_archived' } });

  await app.reconnect();

  expect(app.getQueue().rejections).toMatchObject([
    { type: 'createTask' },
    { type: 'createEntry', payload: { stoppedAt: new Date(stopTime).toISOString() } },
  ]);
});

test('time logged offline is saved although its task was deleted meanwhile', async () => {
  app.dispatch(startTimer(first));
  app.dispatch(stopTimer(Date.now() + 40 * 60_000));
  await server.fetchJson('DELETE', `/tasks/${first.id}`);

  await app.reconnect();

  expect((await server.fetchJson('GET', '/time-entries')).items).toMatchObject([{ minutes: 40 }]);
});

test('a stop before the start, after the clock was set back, logs no time', () => {
  app.dispatch(startTimer(first));

  app.dispatch(stopTimer(Date.now() - 10 * 60_000));

  const [entry] = app.select(selectOwnEntries);
  expect(entry).toMatchObject({ stoppedAt: entry.startedAt, minutes: 0 });
});

describe('when the board was deleted while offline', () => {
  beforeEach(async () => {
    app.dispatch(planTask(first));
    app.editTask(first.id, { title: 'Edited' });
    app.dispatch(createTask({ boardId: first.boardId, title: 'Created' }));
    app.dispatch(startTimer(second));
    await Promise.all([first, second].map(({ id }) => server.fetchJson('DELETE', `/tasks/${id}`)));
    await server.scriptResponse('POST /tasks|GET /boards/.*', { status: 404, body: { code: 'not_found' } });
    await server.scriptResponse('GET /directory', { body: { ...server.directory, boards: [] } });
    await app.reconnect();
  });

  test('its tasks are gone, also after a restart', async () => {
    await app.disconnect();
    await app.restart();

    expect(app.select(selectWorkspaceData)).toEqual(expect.objectContaining({ tasks: {}, loadedBoards: {} }));
  });

  test('the typed texts are in "Not saved", and nothing stays queued', () => {
    const typedRejections = app.getQueue().rejections.filter(({ payload }) => payload.fields);

    expect(typedRejections.map(({ payload }) => payload.fields.title)).toEqual(['Edited', 'Created']);
    expect(app.getQueue().mutations).toEqual([]);
  });

  test('a timer on one of its tasks keeps its time', () => {
    expect(app.select(selectRunningEntry)).toMatchObject({ taskTitle: 'Second' });
  });
});
