import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createFakeServer } from '../../test/support/fakeServer';
import { ATTEMPT_COUNT, startOfflineApp, UNAVAILABLE } from '../../test/support/offlineApp';
import { stopRuntime } from '../../test/support/startRuntime';
import { createComment, createTask, selectTasksById, updateTask } from './index';

const SEED = 20270111;
const RUN_COUNT = 25;
const TEST_TIMEOUT_MS = 300_000;
const TASK_WRITES = '(POST|PATCH) /tasks.*';

const pickTask = (tasks, index) => tasks[index % tasks.length];

/** Each builds one change by the member, whose request carries the unique `text`. */
const MEMBER_CHANGES = {
  create: (task, text) => createTask({ boardId: task.boardId, title: text }),
  rename: (task, text) => updateTask(task, { title: text }),
  move: (task, text) => updateTask(task, { description: text, status: task.doneAt ? 'new' : 'done' }),
  comment: (task, text) => createComment(task, text),
};

const EVENTS = {
  restart: ({ app }) => app.restart(),
  disconnect: ({ app }) => app.disconnect(),
  reconnect: ({ app }) => app.reconnect(),
  loseResponse: ({ server }) =>
    server.scriptResponse(TASK_WRITES, { ...UNAVAILABLE, isApplied: true, count: ATTEMPT_COUNT }),
  failRequest: ({ server }) => server.scriptResponse(TASK_WRITES, { ...UNAVAILABLE, count: ATTEMPT_COUNT }),
  async colleagueEdit({ server, taskIndex }) {
    const task = pickTask(await server.listTasks(), taskIndex);
    // The app may save a change between the colleague's read and write.
    await server.updateTask(task.id, { estimateMin: task.estimateMin + 1 }).catch((error) => {
      expect(error.response.status).toBe(409);
    });
  },
  async colleagueDelete({ server, taskIndex }) {
    const [, ...deletableTasks] = await server.listTasks();
    if (deletableTasks.length > 0) {
      await server.fetchJson('DELETE', `/tasks/${pickTask(deletableTasks, taskIndex).id}`);
    }
  },
};

const stepArbitrary = fc.record({
  name: fc.oneof(fc.constantFrom(...Object.keys(MEMBER_CHANGES)), fc.constantFrom(...Object.keys(EVENTS))),
  taskIndex: fc.nat(5),
});

/** Runs `steps`, lets the app sync, and returns the texts of the member's changes. */
async function runSteps(server, app, steps) {
  const texts = [];
  for (const { name, taskIndex } of steps) {
    if (name in MEMBER_CHANGES) {
      texts.push(`<change ${texts.length}>`);
      const task = pickTask(Object.values(app.select(selectTasksById)), taskIndex);
      app.dispatch(MEMBER_CHANGES[name](task, texts.at(-1)));
    } else {
      await EVENTS[name]({ server, app, taskIndex });
    }
  }
  await server.clearScripts();
  await app.reconnect();
  return texts;
}

async function checkSteps(steps) {
  await AsyncStorage.clear();
  const server = await createFakeServer();
  await server.createTask({ title: 'First' });
  await server.createTask({ title: 'Second' });
  const app = await startOfflineApp(server);

  const texts = await runSteps(server, app, steps);
  await stopRuntime(app.runtime);

  const outcomes = [
    ...(await server.fetchJson('GET', '/control/applied-bodies')),
    ...app.getQueue().rejections.map(({ payload }) => JSON.stringify(payload.fields)),
  ];
  const outcomeCounts = texts.map((text) => outcomes.filter((outcome) => outcome.includes(text)).length);
  const serverTasks = Object.fromEntries((await server.listTasks()).map((task) => [task.id, task]));
  expect(app.getQueue().mutations).toEqual([]);
  expect(outcomeCounts).toEqual(texts.map(() => 1));
  expect(app.select(selectTasksById)).toEqual(serverTasks);
}

test(
  'every change is saved or in "Not saved" exactly once, and the phone ends equal to the server',
  () =>
    fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), checkSteps), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    }),
  TEST_TIMEOUT_MS,
);
