// `npm run dev`: prepares the development database, then runs the API, the worker, beat and Expo.
const { randomBytes } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { networkInterfaces } = require('node:os');
const path = require('node:path');

const { concurrently } = require('concurrently');

const backend = require('./backend');
const logins = require('./logins.json');

const API_PORT = 8000;
const PREVIEW_PORT = 8082;
const STATE_DIRECTORY = path.join(__dirname, '.state');

function loadSecretKey() {
  const keyPath = path.join(STATE_DIRECTORY, 'secret-key');
  if (!existsSync(keyPath)) {
    mkdirSync(STATE_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

function findNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

function printSummary(host) {
  console.log(`\nAPI              http://localhost:${API_PORT} (from a phone: http://${host}:${API_PORT})`);
  console.log(`Web sign-up      http://localhost:${API_PORT}/sign-up (its mail is printed here)`);
  console.log(`Expo             http://${host}:8081 (open it in a development build)`);
  console.log(`Browser preview  npm run preview, then http://localhost:${PREVIEW_PORT}\n\nDemo logins`);
  for (const [key, { email, password }] of Object.entries(logins)) {
    console.log(`  ${key.padEnd(20)} ${email.padEnd(26)} ${password}`);
  }
  console.log('\nCtrl-C stops everything.\n');
}

async function startDevelopment() {
  await backend.checkPrerequisites();
  if (await backend.canConnect('127.0.0.1', API_PORT)) {
    throw new Error(`Port ${API_PORT} is in use: stop the program that listens on it.`);
  }
  const host = findNetworkAddress();
  const env = {
    DATABASE_URL: backend.DATABASE_URL,
    REDIS_URL: backend.REDIS_URL,
    SECRET_KEY: process.env.SECRET_KEY ?? loadSecretKey(),
    CORS_ORIGINS: JSON.stringify(
      ['localhost', '127.0.0.1', host].map((name) => `http://${name}:${PREVIEW_PORT}`),
    ),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
    FILES_DIRECTORY: path.join(STATE_DIRECTORY, 'files'),
    ...(await backend.createMailEnvironment(`http://${host}:${API_PORT}`)),
  };
  await backend.prepareDatabase(env);
  printSummary(host);

  const commands = {
    api: `${backend.CREWDAY_COMMAND} serve --host 0.0.0.0 --port ${API_PORT} --reload`,
    worker: `${backend.CELERY_COMMAND} worker --pool solo`,
    beat: `${backend.CELERY_COMMAND} beat --schedule dev/.state/beat-schedule`,
    mail: backend.MAIL_RECEIVER_COMMAND,
    expo: 'npx expo start dev/device --dev-client',
  };
  const { result } = concurrently(
    Object.entries(commands).map(([name, command]) => ({ name, command, env })),
    { cwd: backend.ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

startDevelopment().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
