const logins = require('../../dev/logins.json');
const { clickButton, signIn } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests } = require('./support/capture');

test('notifications of the demo company, with permission refused', async ({ page }) => {
  await page.addInitScript(() => {
    window.CREWDAY_REFUSES_NOTIFICATIONS = true;
  });
  await signIn(page, logins.member);
  await page.getByText('Notifications are off').waitFor();
  await captureScreen(page, 'notifications/permission');
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByText('Order confirmation email').last().waitFor();
  await captureScreen(page, 'notifications/list');
  await clickButton(page, 'Notification settings');
  await page.getByText('Deadlines today').waitFor();
  await captureScreen(page, 'notifications/settings');
});

test('no unread notifications', async ({ page, workspace }) => {
  await signIn(page, workspace.member);
  await clickButton(page, 'Notifications');
  await page.getByRole('tab', { name: 'Unread' }).click();
  await page.getByText('You’re all caught up').waitFor();
  await captureScreen(page, 'notifications/all-read');
});

test('a setting that cannot be saved', async ({ page, workspace }) => {
  await signIn(page, workspace.member);
  await page.goto('/notification-settings');
  await failRequests(page, '**/notification-settings/*');
  await page.getByRole('switch').first().click();
  await page.getByText('The server is unavailable').waitFor();
  await captureScreen(page, 'notifications/setting-failed', ['light', 'pl-large']);
});
