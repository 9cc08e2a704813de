// Exports the browser preview, and starts the real server and worker on a new, seeded database.
const { exec } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const backend = require('../../../dev/backend');
const { startProcess } = require('../../support/processes');

async function exportPreview() {
  // REUSE_PREVIEW=1 skips the export when only tests have changed.
  if (!process.env.REUSE_PREVIEW) {
    await promisify(exec)('npx expo export --platform web --no-minify --output-dir ../../dist/web', {
      cwd: path.join(backend.ROOT_DIRECTORY, 'dev/preview'),
    });
  }
}

module.exports = async function startBackend(config) {
  await backend.checkPrerequisites();
  const databaseName = `crewday_e2e_${randomBytes(4).toString('hex')}`;
  const stateDirectory = mkdtempSync(path.join(tmpdir(), `${databaseName}-`));
  const [apiPort, factoryPort] = await Promise.all([backend.findFreePort(), backend.findFreePort()]);
  const env = {
    DATABASE_URL: backend.replaceDatabaseName(backend.DATABASE_URL, databaseName),
    REDIS_URL: backend.REDIS_URL,
    REDIS_PREFIX: databaseName,
    SECRET_KEY: randomBytes(32).toString('hex'),
    PASSWORD_HASH_ROUNDS: '4',
    CORS_ORIGINS: JSON.stringify([config.projects[0].use.baseURL]),
    FILES_DIRECTORY: path.join(stateDirectory, 'files'),
    PYTHONPATH: 'server',
  };

  await Promise.all([exportPreview(), backend.prepareDatabase(env)]);
  const stopFunctions = await Promise.all([
    startProcess(`${backend.CREWDAY_COMMAND} serve --port ${apiPort}`, { env, port: apiPort }),
    startProcess(`${backend.CELERY_COMMAND} worker --pool solo`, { env }),
    startProcess(
      `${backend.PYTHON_PATH} -m uvicorn --app-dir test/e2e/support workspace_factory:app --port ${factoryPort} --log-level warning`,
      { env, port: factoryPort },
    ),
  ]);
  process.env.E2E_SERVER_URL = `http://localhost:${apiPort}`;
  process.env.E2E_FACTORY_URL = `http://127.0.0.1:${factoryPort}`;

  return async function stopBackend() {
    await Promise.all(stopFunctions.map((stopProcess) => stopProcess()));
    await backend.queryMaintenanceDatabase(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    rmSync(stateDirectory, { recursive: true });
  };
};
