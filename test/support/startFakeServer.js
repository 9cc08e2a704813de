const { findFreePort, PYTHON_PATH } = require('../../dev/backend');
const { startProcess } = require('./processes');

module.exports = async function startFakeServer() {
  const port = await findFreePort();
  // A test that is busy rendering would otherwise reuse a connection that the fake has just closed.
  const options = `--port ${port} --timeout-keep-alive 600 --log-level warning`;
  const command = `${PYTHON_PATH} -m uvicorn --app-dir test fake_server.app:app ${options}`;
  globalThis.stopFakeServer = await startProcess(command, { port });
  process.env.FAKE_SERVER_URL = `http://127.0.0.1:${port}`;
};
