const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { setTimeout: sleep } = require('node:timers/promises');

const { canConnect, ROOT_DIRECTORY } = require('../../dev/backend');

const POLL_INTERVAL_MS = 100;

/** Starts `command`, waits until `port` accepts connections if one is given, and returns `stopProcess`. */
async function startProcess(command, { env, port }) {
  const [program, ...programArguments] = command.split(' ');
  const child = spawn(program, programArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  process.once('exit', () => child.kill('SIGKILL'));

  while (port && !(await canConnect('127.0.0.1', port))) {
    if (child.exitCode !== null) {
      throw new Error(`"${command}" exited with code ${child.exitCode} before it listened on port ${port}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return async function stopProcess() {
    child.kill('SIGKILL');
    await exitPromise;
  };
}

module.exports = { startProcess };
