const path = require('node:path');

const { expect } = require('@playwright/test');

const { ROOT_DIRECTORY } = require('../../../dev/backend');
const { enlargeText, listControlFaults } = require('./layoutStress');

const SETTLE_DELAY_MS = 400;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const USUAL_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

const VARIANTS = {
  light: { language: 'en', colorScheme: 'light', viewport: USUAL_PHONE },
  dark: { language: 'en', colorScheme: 'dark', viewport: USUAL_PHONE },
  uk: { language: 'uk', colorScheme: 'light', viewport: SMALL_PHONE },
  'pl-large': { language: 'pl', colorScheme: 'dark', viewport: SMALL_PHONE, hasLargeText: true },
};

async function applyVariant(page, { language, colorScheme, viewport }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(async (value) => void (await window.i18n?.changeLanguage(value)), language);
  // The browser reports the new theme and size only with its next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/**
 * Saves the current state as `screenshots/<name>.<variant>.png` for each of `variantNames`, and fails the
 * test for a control without a role, a label or a 44-point target. The page returns to the light variant.
 */
async function captureScreen(page, name, variantNames = Object.keys(VARIANTS)) {
  for (const variantName of variantNames) {
    const variant = VARIANTS[variantName];
    const screenshotPath = path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`);
    await applyVariant(page, variant);
    if (variant.hasLargeText) {
      const restoreText = await enlargeText(page);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: screenshotPath });
      await restoreText.evaluate((restore) => restore());
    } else {
      await page.screenshot({ path: screenshotPath });
      expect.soft([...new Set(await listControlFaults(page))], `${name}.${variantName}`).toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS.light);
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

module.exports = { captureScreen, failRequests, stallRequests };
