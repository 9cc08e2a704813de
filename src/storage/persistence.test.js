import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServer } from '../../test/support/fakeServer';
import { startOfflineApp } from '../../test/support/offlineApp';
import { membershipEnded, memberValueChanged } from '../store';
import { createComment, selectRunningEntry, selectWorkspaceData, startTimer, updateSnapshot } from '../sync';

const MAX_KEY_BYTES = 2_000_000;
const MAX_TOTAL_BYTES = 6_000_000;
const BOARD_COUNT = 10;
const TASK_COUNT = 5000;
const COMMENT_COUNT = 50;

/** Makes storage refuse writes as Android's does. The test's values are ASCII, one byte a character. */
function limitStorage() {
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    const otherKeys = (await AsyncStorage.getAllKeys()).filter((otherKey) => otherKey !== key);
    const otherBytes = (await AsyncStorage.multiGet(otherKeys)).reduce(
      (total, [, text]) => total + text.length,
      0,
    );
    if (value.length > MAX_KEY_BYTES || otherBytes + value.length > MAX_TOTAL_BYTES) {
      throw new Error('database or disk is full');
    }
    await AsyncStorage.multiSet([[key, value]]);
  });
}

const listKeyKinds = async () => (await AsyncStorage.getAllKeys()).map((key) => key.split('|')[0]).sort();

function addCachedBoards(snapshot, task) {
  for (let index = 0; index < TASK_COUNT; index += 1) {
    const [id, boardId] = [`task-${index}`, `board-${index % BOARD_COUNT}`];
    snapshot.tasks[id] = { ...task, id, boardId, description: 'x'.repeat(700) };
    snapshot.loadedBoards[boardId] = { doneSince: task.createdAt, olderDoneCount: 0 };
  }
}

describe('with 5,000 cached tasks in full storage, after a restart', () => {
  let app;

  beforeEach(async () => {
    limitStorage();
    const server = await createFakeServer();
    const task = await server.createTask({ title: 'Timed' });
    app = await startOfflineApp(server);
    await app.disconnect();
    app.dispatch(updateSnapshot(server.memberships[0].id, (snapshot) => addCachedBoards(snapshot, task)));
    await app.runtime.flushStorage();
    app.dispatch(startTimer(task));
    for (let index = 0; index < COMMENT_COUNT; index += 1) {
      app.dispatch(createComment(task, 'x'.repeat(20_000)));
    }
    await app.restart();
  });

  test('the queue and the running timer are intact', () => {
    expect(app.getQueue().mutations).toHaveLength(1 + COMMENT_COUNT);
    expect(app.select(selectRunningEntry)).toMatchObject({ taskTitle: 'Timed' });
  });

  test('whole boards were evicted, and read as not loaded', () => {
    const { tasks, loadedBoards } = app.select(selectWorkspaceData);
    const boardIdsWithTasks = new Set(Object.values(tasks).map((task) => task.boardId));

    expect(boardIdsWithTasks.size).toBeLessThan(BOARD_COUNT);
    expect(new Set(Object.keys(loadedBoards))).toEqual(boardIdsWithTasks);
  });

  test('the directory was kept', () => {
    expect(app.select(selectWorkspaceData).directory.members).toHaveLength(2);
  });
});

describe('with a signed-in app', () => {
  let server;
  let task;
  let app;

  beforeEach(async () => {
    server = await createFakeServer();
    task = await server.createTask({ title: 'Timed' });
    app = await startOfflineApp(server);
    await app.disconnect();
  });

  test('drafts that are too large to store do not keep the queue from being stored', async () => {
    const value = 'x'.repeat(MAX_KEY_BYTES);
    app.dispatch(memberValueChanged({ memberId: server.memberId, key: 'wikiDraft:new', value }));
    app.dispatch(startTimer(task));

    await expect(app.runtime.flushStorage()).rejects.toThrow(RangeError);
    await app.restart();

    expect(app.select(selectRunningEntry)).toMatchObject({ taskTitle: 'Timed' });
  });

  test('signing out leaves only the queue, drafts, session and preferences', async () => {
    await app.runtime.signOut();

    expect(await listKeyKinds()).toEqual(['preferences', 'queue', 'session', 'values']);
  });

  test('losing a workspace removes its cached tasks and day plan', async () => {
    app.dispatch(membershipEnded(server.memberships[0].id));

    await app.runtime.flushStorage();

    expect(await listKeyKinds()).toEqual(['preferences', 'queue', 'session', 'values']);
  });
});
