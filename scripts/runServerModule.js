const { spawnSync } = require('node:child_process');

const { checkPrerequisites, DATABASE_URL, REDIS_URL } = require('../dev/backend');

/** Runs `python -m` in server/, with the same PostgreSQL and Redis addresses as `npm run dev`. */
async function runServerModule(moduleArguments, environment = {}) {
  try {
    await checkPrerequisites();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
    return;
  }
  const { status } = spawnSync('.venv/bin/python', ['-m', ...moduleArguments], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL, REDIS_URL, ...environment },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}

module.exports = { runServerModule };
