import { createRuntime } from '../../src/runtime/createRuntime';
import { CREDENTIALS } from './fakeServer';

const runningRuntimes = new Set();

afterEach(() => Promise.all([...runningRuntimes].map(stopRuntime)));

/** Starts the app without its screens, from whatever `phone` has stored. */
export async function startRuntime(phone) {
  const runtime = createRuntime(phone.services);
  runningRuntimes.add(runtime);
  await runtime.start();
  return runtime;
}

/** Ends the app as the system would, after the writes that it has begun. */
export async function stopRuntime(runtime) {
  runningRuntimes.delete(runtime);
  runtime.stop();
  await runtime.flushStorage().catch(() => {});
}

export async function startSignedInRuntime(phone) {
  const runtime = await startRuntime(phone);
  await runtime.signIn(CREDENTIALS);
  await runtime.catchUp();
  return runtime;
}
