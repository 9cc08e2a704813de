const { randomBytes } = require('node:crypto');
const { mkdtempSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const backend = require('../../../dev/backend');
const { startProcess } = require('../../support/processes');

/** Starts the real API, worker and mail receiver on a new database, which has the demo data if `isSeeded`. */
async function startServer({ previewUrl, isSeeded }) {
  const databaseName = `crewday_e2e_${randomBytes(4).toString('hex')}`;
  const stateDirectory = mkdtempSync(path.join(tmpdir(), `${databaseName}-`));
  const mailPath = path.join(stateDirectory, 'mail.jsonl');
  const apiPort = await backend.findFreePort();
  const url = `http://localhost:${apiPort}`;
  const env = {
    DATABASE_URL: backend.replaceDatabaseName(backend.DATABASE_URL, databaseName),
    REDIS_URL: backend.REDIS_URL,
    REDIS_PREFIX: databaseName,
    SECRET_KEY: randomBytes(32).toString('hex'),
    PASSWORD_HASH_ROUNDS: '4',
    LOG_LEVEL: 'WARNING',
    CORS_ORIGINS: JSON.stringify([previewUrl]),
    FILES_DIRECTORY: path.join(stateDirectory, 'files'),
    PYTHONPATH: 'server',
    ...(await backend.createMailEnvironment(url)),
  };

  writeFileSync(mailPath, '');
  await backend.prepareDatabase(env, { isSeeded });
  const stopFunctions = await Promise.all([
    startProcess(`${backend.CREWDAY_COMMAND} serve --port ${apiPort}`, { env, port: apiPort }),
    startProcess(`${backend.CELERY_COMMAND} worker --pool solo`, { env }),
    startProcess(`${backend.MAIL_RECEIVER_COMMAND} --output-path ${mailPath}`, {
      env,
      port: Number(env.MAIL_PORT),
    }),
  ]);

  async function stopServer() {
    await Promise.all(stopFunctions.map((stopProcess) => stopProcess()));
    await backend.queryMaintenanceDatabase(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    rmSync(stateDirectory, { recursive: true });
  }

  return { url, env, mailPath, stopServer };
}

module.exports = { startServer };
