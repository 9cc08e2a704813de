// What `npm run dev` and the end-to-end tests share: the environment, the database and the processes.
const { execFileSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const net = require('node:net');
const { userInfo } = require('node:os');
const path = require('node:path');

const { Client } = require('pg');

const ROOT_DIRECTORY = path.join(__dirname, '..');
// Tools run as modules: `poetry -C server install` gives their scripts a path that works only in server/.
const PYTHON_PATH = 'server/.venv/bin/python';
const CREWDAY_COMMAND = `${PYTHON_PATH} -m crewday`;
const CELERY_COMMAND = `${PYTHON_PATH} -m celery --quiet --app crewday.worker`;
const MAIL_RECEIVER_COMMAND = `${PYTHON_PATH} -m dev.mail_receiver`;

const DATABASE_URL =
  process.env.DATABASE_URL ?? `postgresql://${userInfo().username}@127.0.0.1:5432/crewday_dev`;
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

function replaceDatabaseName(databaseUrl, name) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

async function queryMaintenanceDatabase(sql, values) {
  const client = new Client({ connectionString: replaceDatabaseName(DATABASE_URL, 'postgres') });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

function canConnect(host, port) {
  return new Promise((resolve) => {
    const socket = net.connect(port, host);
    socket.on('connect', () => socket.end(() => resolve(true)));
    socket.on('error', () => resolve(false));
  });
}

function findFreePort() {
  return new Promise((resolve) => {
    const server = net.createServer().listen(0, '127.0.0.1', () => {
      const { port } = server.address();
      server.close(() => resolve(port));
    });
  });
}

/** Rejects with one line that names the first missing prerequisite. */
async function checkPrerequisites() {
  if (!existsSync(path.join(ROOT_DIRECTORY, 'server/.venv/bin/crewday'))) {
    throw new Error("The server's packages are missing: run `poetry -C server install`.");
  }
  await queryMaintenanceDatabase('SELECT 1').catch((error) => {
    const { host } = new URL(DATABASE_URL);
    throw new Error(
      `PostgreSQL at ${host} is not usable (${error.message || error.code}): start it or set DATABASE_URL.`,
    );
  });
  const { hostname, port } = new URL(REDIS_URL);
  if (!(await canConnect(hostname, port || 6379))) {
    throw new Error(`Redis at ${hostname}:${port || 6379} is not reachable: start it or set REDIS_URL.`);
  }
}

/** Creates the database at `environment.DATABASE_URL` if needed, migrates it, and seeds it if it is empty. */
async function prepareDatabase(environment, { isSeeded = true } = {}) {
  const name = decodeURIComponent(new URL(environment.DATABASE_URL).pathname.slice(1));
  const { rowCount } = await queryMaintenanceDatabase('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    const identifier = Client.prototype.escapeIdentifier(name);
    await queryMaintenanceDatabase(`CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`);
  }
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...environment }, stdio: 'inherit' };
  execFileSync(PYTHON_PATH, ['-m', 'crewday', 'migrate'], options);
  if (isSeeded) {
    execFileSync(PYTHON_PATH, ['-m', 'dev.seed'], options);
  }
}

/** Returns the settings that send the server's mail to dev/mail_receiver.py, which reads MAIL_PORT too. */
async function createMailEnvironment(publicUrl) {
  return {
    PUBLIC_URL: publicUrl,
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(await findFreePort()),
    MAIL_FROM: 'mail@crewday.example',
    MAIL_STARTTLS: 'false',
  };
}

module.exports = {
  createMailEnvironment,
  MAIL_RECEIVER_COMMAND,
  canConnect,
  CELERY_COMMAND,
  checkPrerequisites,
  CREWDAY_COMMAND,
  DATABASE_URL,
  findFreePort,
  prepareDatabase,
  PYTHON_PATH,
  queryMaintenanceDatabase,
  REDIS_URL,
  replaceDatabaseName,
  ROOT_DIRECTORY,
};
