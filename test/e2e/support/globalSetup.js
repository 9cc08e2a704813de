// Exports the browser preview, and starts the real server and worker on a new, seeded database.
const { exec } = require('node:child_process');
const path = require('node:path');
const { promisify } = require('node:util');

const backend = require('../../../dev/backend');
const { startProcess } = require('../../support/processes');
const { startServer } = require('./server');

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
  const [server] = await Promise.all([
    startServer({ previewUrl: config.projects[0].use.baseURL, isSeeded: true }),
    exportPreview(),
  ]);
  const factoryPort = await backend.findFreePort();
  const stopFactory = await startProcess(
    `${backend.PYTHON_PATH} -m uvicorn --app-dir test/e2e/support workspace_factory:app --port ${factoryPort} --log-level warning`,
    { env: server.env, port: factoryPort },
  );
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_SERVER_ENV = JSON.stringify(server.env);
  process.env.E2E_MAIL_PATH = server.mailPath;
  process.env.E2E_FACTORY_URL = `http://127.0.0.1:${factoryPort}`;

  return async function stopBackend() {
    await stopFactory();
    await server.stopServer();
  };
};
