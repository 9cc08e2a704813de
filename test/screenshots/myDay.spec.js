const logins = require('../../dev/logins.json');
const {
  createPlannedTask,
  createTask,
  getCalendarDate,
  openSection,
  signIn,
  submitCredentials,
} = require('../e2e/support/actions');
const { expect, test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

const getInstant = (minutesAgo) => new Date(Date.now() - minutesAgo * 60_000).toISOString();

test('sign-in', async ({ page }) => {
  await submitCredentials(page, { ...logins.admin, password: 'incorrect' });
  await page.getByText('Wrong email or password.').waitFor();
  await captureScreen(page, 'auth/sign-in-error');
  await page.getByRole('button', { name: 'Change server' }).click();
  await captureScreen(page, 'auth/server');
  await submitCredentials(page, logins.multiWorkspace);
  await page.getByText('Choose a workspace').waitFor();
  await captureScreen(page, 'auth/workspace-picker');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Email').waitFor();
  await submitCredentials(page, logins.noWorkspace);
  await page.getByText('No workspace yet').waitFor();
  await captureScreen(page, 'auth/no-workspace');
});

test('my day with the demo company', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.getByText('Plan vs fact').waitFor();
  await captureScreen(page, 'my-day/idle');
  await page.getByRole('button', { name: 'Open menu' }).click();
  await captureScreen(page, 'shell/drawer');
  await page.goto('/my-day');
  await page.getByRole('button', { name: 'Add task' }).click();
  await captureScreen(page, 'my-day/add');
  await page.getByPlaceholder('Find or create a task').fill('page');
  await page.getByText('Checkout page layout').waitFor();
  await captureScreen(page, 'my-day/add-search');
  await page.goto('/my-day');
  await page.getByTestId('plan-item').getByText('Send the spring estimate').click();
  await captureScreen(page, 'my-day/item');
  await reopenInLanguage(page, 'pl', '/my-day');
  await page.getByText('Plan i wykonanie').waitFor();
  await captureScreen(page, 'my-day/idle.pl');
});

test('my day with a running timer', async ({ page, context, workspace }) => {
  const { member, manager } = workspace;
  const task = await createPlannedTask(workspace, member, { title: 'Checkout page layout', plannedMin: 150 });
  await createPlannedTask(workspace, member, { title: 'Review the supply contract', dayOffset: -1 });
  const dueTask = await createPlannedTask(workspace, member, {
    title: 'Send the spring estimate',
    deadline: getCalendarDate(),
  });
  await createPlannedTask(workspace, member, {
    title: 'Weekly sales report',
    status: 'done',
    plannedMin: 90,
  });
  await member.fetchJson('POST', '/time-entries', { taskId: task.id, startedAt: getInstant(42) });
  await signIn(page, member);
  await page.getByText('Plan vs fact').waitFor();
  await captureScreen(page, 'my-day/running');
  await openSection(page, 'Settings');
  await captureScreen(page, 'settings/settings');
  await page.getByRole('button', { name: 'Back' }).click();

  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Done: Send the spring estimate' }).click();
  await captureScreen(page, 'my-day/offline');
  await manager.fetchJson('PATCH', `/tasks/${dueTask.id}`, { estimateMin: 45, updatedAt: dueTask.updatedAt });
  await context.setOffline(false);
  await page.getByText('Not saved').waitFor();
  await reopenInLanguage(page, 'uk', '/my-day');
  await page.getByText('Не збережено').waitFor();
  await captureScreen(page, 'my-day/not-saved.uk');
});

test('my day states', async ({ page, workspace }) => {
  const { member } = workspace;
  await stallRequests(page, '**/day-plan/**');
  await signIn(page, member);
  await captureScreen(page, 'my-day/loading');
  await failRequests(page, '**/day-plan/**');
  await page.reload();
  await page.getByText('Couldn’t load this').waitFor();
  await captureScreen(page, 'my-day/error');
  await page.unrouteAll();
  await page.getByText('No tasks planned today').waitFor();
  await captureScreen(page, 'my-day/empty');

  const task = await createTask(workspace, member, { title: 'Checkout page layout' });
  await member.fetchJson('POST', '/time-entries', { taskId: task.id, startedAt: getInstant(14 * 60) });
  await expect(page.getByText('Still working on it?')).toBeVisible();
  await captureScreen(page, 'timer/long-timer');
});
