const logins = require('../../dev/logins.json');
const { signIn } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

const LIST_PATTERN = '**/notifications?*';

test('notifications of the demo company', async ({ page }) => {
  await page.addInitScript(() => {
    window.CREWDAY_REFUSES_NOTIFICATIONS = true;
  });
  await signIn(page, logins.member);
  await page.getByText('Notifications are off').waitFor();
  await captureScreen(page, 'notifications/permission');
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByText('Order confirmation email').last().waitFor();
  await captureScreen(page, 'notifications/list');
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByText('Deadlines today').waitFor();
  await captureScreen(page, 'notifications/settings');
  await reopenInLanguage(page, 'uk', '/notifications');
  await page.getByText('Order confirmation email').last().waitFor();
  await captureScreen(page, 'notifications/list.uk');
  await reopenInLanguage(page, 'pl', '/notification-settings');
  await page.getByRole('switch').first().waitFor();
  await captureScreen(page, 'notifications/settings.pl');
});

test('notification states', async ({ page, context, workspace }) => {
  await stallRequests(page, LIST_PATTERN);
  await signIn(page, workspace.member);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await captureScreen(page, 'notifications/loading');
  await failRequests(page, LIST_PATTERN);
  await page.getByRole('tab', { name: 'Unread' }).click();
  await page.getByText('Couldn’t load this').waitFor();
  await captureScreen(page, 'notifications/error');
  await page.unrouteAll();
  await page.goto('/notifications');
  await page.getByText('No notifications yet').waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'notifications/empty-offline');
});
