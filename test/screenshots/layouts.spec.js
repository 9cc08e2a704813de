const logins = require('../../dev/logins.json');
const { signIn } = require('../e2e/support/actions');
const { expect, test } = require('../e2e/support/fixtures');
const { captureScreen, reopenInLanguage } = require('./support/capture');
const { enlargeText, lengthenNames, listControlFaults } = require('./support/layoutStress');
const { listScreenPaths } = require('./support/screenPaths');

// Each test opens about 70 screens.
test.describe.configure({ timeout: 900_000 });

const LOADING_LABEL = /^(Завантаження|Wczytywanie)$/;
const LIGHT_ONLY = { colorSchemes: ['light'] };

/** Opens each screen at 360 × 640 in `language`, and awaits `onScreen(name)` once it has loaded. */
async function visitScreens(page, language, onScreen) {
  await signIn(page, logins.admin);
  await reopenInLanguage(page, language, '/');
  for (const path of await listScreenPaths(logins.admin)) {
    const name = path.slice(1).split('?')[0];
    await page.goto(path);
    await page.getByRole('button').first().waitFor();
    await expect(page.getByRole('progressbar', { name: LOADING_LABEL })).toHaveCount(0);
    await page.waitForLoadState('networkidle');
    await onScreen(name);
  }
}

test('every screen with long names, in Ukrainian', async ({ page, serverUrl }) => {
  await lengthenNames(page, serverUrl);

  await visitScreens(page, 'uk', (name) => captureScreen(page, `long-names/${name}`, LIGHT_ONLY));

  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('every screen with 200% text, in Polish, and with accessible controls', async ({ page }) => {
  await visitScreens(page, 'pl', async (name) => {
    expect.soft([...new Set(await listControlFaults(page))], name).toEqual([]);
    await enlargeText(page);
    await captureScreen(page, `large-text/${name}`, LIGHT_ONLY);
  });
});
