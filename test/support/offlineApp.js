import { selectTask, updateTask } from '../../src/sync';
import { createPhone } from './phone';
import { startRuntime, startSignedInRuntime, stopRuntime } from './startRuntime';

/** The first attempt and the client's two retries. */
export const ATTEMPT_COUNT = 3;
export const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

/** Returns a signed-in app without screens, which a test can disconnect and restart. */
export async function startOfflineApp(server) {
  const phone = createPhone(server);
  const app = {
    phone,
    runtime: await startSignedInRuntime(phone),
    dispatch: (action) => app.runtime.store.dispatch(action),
    select: (selector, ...parameters) => selector(app.runtime.store.getState(), ...parameters),
    getTask: (taskId) => app.select(selectTask, taskId),
    getQueue: () => app.runtime.store.getState().queue,
    editTask: (taskId, fields) => app.dispatch(updateTask(app.getTask(taskId), fields)),
    catchUp: () => app.runtime.catchUp(),
    async disconnect() {
      await phone.setOnline(false);
    },
    async reconnect() {
      await phone.setOnline(true);
      await app.catchUp();
    },
    async restart() {
      await stopRuntime(app.runtime);
      app.runtime = await startRuntime(phone);
    },
  };
  return app;
}
