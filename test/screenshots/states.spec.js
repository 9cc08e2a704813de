// Opens every screen by its link, in each state. The features' own specs add what a link cannot reach.
const logins = require('../../dev/logins.json');
const { signIn } = require('../e2e/support/actions');
const { expect, test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, stallRequests } = require('./support/capture');
const { lengthenNames } = require('./support/layoutStress');
const { listScreenPaths, PATHS_WITHOUT_PARAMS } = require('./support/screenPaths');

// Each test opens about 70 screens.
test.describe.configure({ timeout: 1_200_000 });

// Between them, these two have both themes, both longer languages, the small phone and 200% text.
const VARIANT_NAMES = ['uk', 'pl-large'];

const matchDataRequests = (serverUrl) => (url) =>
  url.origin === serverUrl && !url.pathname.startsWith('/auth/');

async function waitUntilLoaded(page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForLoadState('networkidle');
}

async function captureScreens(page, stateName, paths, waitForState = waitUntilLoaded) {
  for (const path of paths) {
    await page.goto(path);
    await page.getByRole('button').first().waitFor();
    await waitForState(page);
    await captureScreen(page, `states/${stateName}/${path.slice(1).split('?')[0]}`, VARIANT_NAMES);
  }
}

test('every screen with long names', async ({ page, serverUrl }) => {
  await lengthenNames(page, serverUrl);
  await signIn(page, logins.admin);

  await captureScreens(page, 'long-names', await listScreenPaths(logins.admin));

  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('every screen of an empty workspace', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);

  await captureScreens(page, 'empty', PATHS_WITHOUT_PARAMS);
});

test('every screen as a Member, who may not use some of them', async ({ page }) => {
  await signIn(page, logins.member);

  await captureScreens(page, 'member', await listScreenPaths(logins.admin));
});

test('every screen while it loads', async ({ page, serverUrl }) => {
  await stallRequests(page, matchDataRequests(serverUrl));
  await signIn(page, logins.admin);

  await captureScreens(page, 'loading', await listScreenPaths(logins.admin), () => {});
});

test('every screen when the server fails', async ({ page, serverUrl }) => {
  await failRequests(page, matchDataRequests(serverUrl));
  await signIn(page, logins.admin);

  await captureScreens(page, 'error', await listScreenPaths(logins.admin));
});

test('every screen offline, before it was ever opened', async ({ page, context }) => {
  await signIn(page, logins.admin);
  await waitUntilLoaded(page);
  await context.setOffline(true);

  await captureScreens(page, 'offline', await listScreenPaths(logins.admin));
});
