const { findFreePort, PYTHON_PATH } = require('../../dev/backend');
const { startProcess } = require('./processes');

module.exports = async function startFakeServer() {
  const port = await findFreePort();
  const command = `${PYTHON_PATH} -m uvicorn --app-dir test fake_server.app:app --port ${port} --log-level warning`;
  globalThis.stopFakeServer = await startProcess(command, { port });
  process.env.FAKE_SERVER_URL = `http://127.0.0.1:${port}`;
};
