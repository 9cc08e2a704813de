const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../../dev/backend');

const SETTLE_DELAY_MS = 400;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** Saves the current state as `screenshots/<name>.png`, and in the dark theme as `<name>.dark.png`. */
async function captureScreen(page, name, { colorSchemes = ['dark', 'light'] } = {}) {
  for (const colorScheme of colorSchemes) {
    const suffix = colorScheme === 'dark' ? '.dark' : '';
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}${suffix}.png`) });
  }
}

/** Sets the phone's language and reopens the app at `appPath`, on a 360 × 640 screen. */
async function reopenInLanguage(page, language, appPath) {
  await page.evaluate((value) => {
    localStorage.setItem('preferences', JSON.stringify({ version: 1, data: { language: value } }));
  }, language);
  // The language is not reported, so that other tests still find the demo member in English.
  await page.route('**/me', (route) =>
    route.request().method() === 'PATCH' ? route.fulfill({ json: {} }) : route.fallback(),
  );
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto(appPath);
}

/** Makes the API requests that match `urlPattern` hang, for a loading state. */
function stallRequests(page, urlPattern) {
  return page.route(urlPattern, () => {});
}

/** Makes the API requests that match `urlPattern` answer 503, for an error state. */
function failRequests(page, urlPattern) {
  return page.route(urlPattern, (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Scripted' } }),
  );
}

module.exports = { captureScreen, failRequests, reopenInLanguage, stallRequests };
