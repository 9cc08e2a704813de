// Runs pytest with the same PostgreSQL and Redis addresses as `npm run dev`. Arguments go to pytest.
const { spawnSync } = require('node:child_process');

const { checkPrerequisites, DATABASE_URL, REDIS_URL } = require('../dev/backend');

async function runServerTests() {
  await checkPrerequisites();
  const { status } = spawnSync(
    '.venv/bin/pytest',
    ['--quiet', '--numprocesses=auto', '--maxprocesses=4', ...process.argv.slice(2)],
    {
      cwd: 'server',
      env: { ...process.env, DATABASE_URL, REDIS_URL },
      stdio: 'inherit',
    },
  );
  process.exitCode = status ?? 1;
}

runServerTests().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
