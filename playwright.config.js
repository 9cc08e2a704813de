const { execSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

function findChromium() {
  try {
    return execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
      .toString()
      .trim();
  } catch {
    throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
  }
}

module.exports = defineConfig({
  globalSetup: './test/e2e/support/globalSetup.js',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: 'http://localhost:8083',
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Warsaw',
    // Chromium treats the preview, which is served from disk, as a public page that calls localhost.
    permissions: ['local-network-access'],
    // Reanimated follows this setting, so sheets and lists settle at once.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        // Calls use a generated picture and tone, and connect on a machine that has only a loopback interface.
        '--use-fake-device-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--disable-features=WebRtcHideLocalIpsWithMdns',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'benchmarks', testDir: 'test/benchmarks', timeout: 600_000 },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000 },
  ],
});
