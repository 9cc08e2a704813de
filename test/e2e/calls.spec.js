const { clickButton } = require('./support/actions');
const {
  connectCall,
  expectMediaToFlow,
  getCallScreen,
  openChat,
  readReceivedBytes,
  readStatistics,
  startRelayServer,
} = require('./support/calls');
const { expect, test: baseTest } = require('./support/fixtures');

const test = baseTest.extend({
  /** The devices that Anna, who has `page`, allows. */
  devices: [undefined, { option: true }],

  /** Tomasz's page. Both pages have their personal chat open. */
  colleaguePage: async ({ page, openPage, workspace: { member, colleague }, devices }, provide) => {
    const chat = await member.fetchJson('POST', '/chats', { kind: 'personal', memberIds: [colleague.id] });
    const colleaguePage = await openPage();
    await Promise.all([openChat(page, member, chat, devices), openChat(colleaguePage, colleague, chat)]);
    await provide(colleaguePage);
  },
});

const listLiveTrackKinds = (page) =>
  page.evaluate(() =>
    window.callMedia.capturedTracks.filter((track) => track.readyState === 'live').map((track) => track.kind),
  );

const readIceUsernameFragment = async (page) =>
  (await readStatistics(page, 'transport'))[0][0].iceLocalUsernameFragment;

test.describe('with the camera refused', () => {
  test.use({ devices: ['microphone'] });

  test('acceptance 12: a video call connects audio-only and shows a banner', async ({
    page,
    colleaguePage,
  }) => {
    await connectCall(page, colleaguePage, 'Start a video call');

    await expect(page.getByText('Camera access is off, so this call is audio only.')).toBeVisible();
    await expectMediaToFlow([page, colleaguePage], ['audio']);
    expect(await readReceivedBytes(colleaguePage, 'video')).toEqual([0]);
  });
});

test('a video call carries audio and video both ways until one side hangs up', async ({
  page,
  colleaguePage,
}) => {
  await connectCall(page, colleaguePage, 'Start a video call');
  await expectMediaToFlow([page, colleaguePage]);

  await clickButton(page, 'Hang up');

  await expect(colleaguePage.getByRole('button', { name: /^Video call \d+ (s|min)/ })).toBeVisible();
  await expect.poll(() => listLiveTrackKinds(colleaguePage)).toEqual([]);
  expect(await listLiveTrackKinds(page)).toEqual([]);
});

test('cameras turned on during an audio call reach the other side', async ({ page, colleaguePage }) => {
  await connectCall(page, colleaguePage, 'Start an audio call');

  await page.getByRole('switch', { name: 'Camera' }).click();
  await colleaguePage.getByRole('switch', { name: 'Camera' }).click();

  await expectMediaToFlow([page, colleaguePage], ['video']);
});

test('a network change reopens the socket, restarts ICE and keeps the call', async ({
  page,
  colleaguePage,
}) => {
  await connectCall(page, colleaguePage, 'Start an audio call');
  const initialFragment = await readIceUsernameFragment(page);

  await page.context().setOffline(true);
  await expect(page.getByText('Offline. Reconnecting…')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => readIceUsernameFragment(page)).not.toBe(initialFragment);
  await expectMediaToFlow([page, colleaguePage], ['audio']);
  await page.getByRole('switch', { name: 'Mute' }).click();
  await expect(colleaguePage.getByText('Anna Shevchuk is muted')).toBeVisible();
});

test('Accept on the notification of a call in the background joins it', async ({ page, colleaguePage }) => {
  await colleaguePage.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await clickButton(page, 'Start an audio call');
  await expect.poll(() => colleaguePage.evaluate(() => window.pushGateway.tray.length)).toBe(1);

  await colleaguePage.evaluate(() => window.pushGateway.tap(window.pushGateway.tray[0], 'accept'));

  await expectMediaToFlow([page, colleaguePage], ['audio']);
});

test('three people talk in a team chat, one of them joining late', async ({ page, openPage, workspace }) => {
  test.slow();
  const { member, colleague, manager } = workspace;
  const memberIds = [colleague.id, manager.id];
  const chat = await member.fetchJson('POST', '/chats', { kind: 'team', title: 'Design', memberIds });
  const pages = [page, await openPage(), await openPage()];
  await Promise.all([member, colleague, manager].map((login, index) => openChat(pages[index], login, chat)));
  await connectCall(page, pages[1], 'Start a video call');

  await clickButton(pages[2], 'Decline');
  await clickButton(pages[2], 'Join');

  await expect(getCallScreen(page).getByTestId('participant-tile')).toHaveCount(3);
  await expectMediaToFlow(pages);
});

const relayTest = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  serverUrl: async ({}, provide) => {
    const server = await startRelayServer();
    await provide(server.url);
    await server.stopServer();
  },
});

relayTest(
  'a call goes through coturn with the credentials of the server',
  async ({ page, colleaguePage }) => {
    await connectCall(page, colleaguePage, 'Start a video call');

    await expectMediaToFlow([page, colleaguePage]);
    const [candidates] = await readStatistics(page, 'local-candidate');
    expect(new Set(candidates.map((candidate) => candidate.candidateType))).toEqual(new Set(['relay']));
  },
);
