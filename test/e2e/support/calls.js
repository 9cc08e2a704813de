const { randomBytes } = require('node:crypto');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const { expect } = require('@playwright/test');

const backend = require('../../../dev/backend');
const { startProcess } = require('../../support/processes');
const { clickButton, signIn } = require('./actions');

/** Opens `chat` as `login`. Chromium refuses the devices that `devices` leaves out. */
async function openChat(page, login, chat, devices = ['microphone', 'camera']) {
  await page.context().grantPermissions(['local-network-access', ...devices]);
  await signIn(page, login);
  await page.goto(`/conversation?chatId=${chat.id}`);
  await page.getByPlaceholder('Message').waitFor();
}

const getCallScreen = (page) => page.getByRole('dialog');

async function connectCall(initiatorPage, inviteePage, startLabel) {
  await clickButton(initiatorPage, startLabel);
  await clickButton(inviteePage, 'Accept');
  await expect(getCallScreen(initiatorPage).getByRole('timer')).toBeVisible();
}

/** Resolves to the WebRTC statistics of `type`, as one array per open connection. */
function readStatistics(page, type) {
  return page.evaluate(async (statisticType) => {
    const connections = window.callMedia.connections.filter((item) => item.connectionState !== 'closed');
    const reports = await Promise.all(connections.map((connection) => connection.getStats()));
    return reports.map((report) => [...report.values()].filter((entry) => entry.type === statisticType));
  }, type);
}

async function readReceivedBytes(page, kind) {
  const statistics = await readStatistics(page, 'inbound-rtp');
  return statistics.map((entries) => entries.find((entry) => entry.kind === kind)?.bytesReceived ?? 0);
}

/** Waits until each of `pages` has received more bytes of each of `kinds` from each of the other pages. */
async function expectMediaToFlow(pages, kinds = ['audio', 'video']) {
  for (const page of pages) {
    for (const kind of kinds) {
      const initialBytes = await readReceivedBytes(page, kind);
      const countGrowingLinks = async () =>
        (await readReceivedBytes(page, kind)).filter((bytes, index) => bytes > (initialBytes[index] ?? 0))
          .length;
      await expect.poll(countGrowingLinks, { message: `Links with growing ${kind}` }).toBe(pages.length - 1);
    }
  }
}

/** Starts coturn on loopback, and a second API process on the shared database that allows only its relay. */
async function startRelayServer() {
  const directory = mkdtempSync(path.join(tmpdir(), 'crewday-coturn-'));
  const secret = randomBytes(16).toString('hex');
  const turnPort = await backend.findFreePort();
  const coturnOptions = [
    `-n --listening-ip=127.0.0.1 --relay-ip=127.0.0.1 --listening-port=${turnPort}`,
    `--use-auth-secret --static-auth-secret=${secret} --realm=localhost`,
    '--allow-loopback-peers --no-multicast-peers --no-cli --no-tls --no-dtls --relay-threads=1',
    `--userdb=${directory}/turndb --pidfile=${directory}/pid --log-file=stdout`,
  ];
  const stopCoturn = await startProcess(`turnserver ${coturnOptions.join(' ')}`, { port: turnPort });
  const apiPort = await backend.findFreePort();
  const env = {
    ...JSON.parse(process.env.E2E_SERVER_ENV),
    TURN_URLS: JSON.stringify([`turn:127.0.0.1:${turnPort}?transport=udp`]),
    TURN_SECRET: secret,
    ICE_TRANSPORT_POLICY: 'relay',
  };
  const stopApi = await startProcess(`${backend.CREWDAY_COMMAND} serve --port ${apiPort}`, {
    env,
    port: apiPort,
  });

  async function stopServer() {
    await Promise.all([stopApi(), stopCoturn()]);
    rmSync(directory, { recursive: true });
  }
  return { url: `http://localhost:${apiPort}`, stopServer };
}

module.exports = {
  connectCall,
  expectMediaToFlow,
  getCallScreen,
  openChat,
  readReceivedBytes,
  readStatistics,
  startRelayServer,
};
