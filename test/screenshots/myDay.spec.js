const logins = require('../../dev/logins.json');
const {
  clickButton,
  createPlannedTask,
  createTask,
  getCalendarDate,
  openSection,
  signIn,
  submitCredentials,
} = require('../e2e/support/actions');
const { expect, test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests } = require('./support/capture');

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
  await page.getByTestId('plan-item').getByText('Send the spring estimate').click();
  await captureScreen(page, 'my-day/item');
  await page.getByLabel('Planned time').fill('25h');
  await clickButton(page, 'Save');
  await captureScreen(page, 'my-day/item-invalid');
});

test('adding tasks to my day', async ({ page }) => {
  await signIn(page, logins.member);
  await page.getByRole('button', { name: 'Add task' }).click();
  await captureScreen(page, 'my-day/add');
  await page.getByPlaceholder('Find or create a task').fill('page');
  await page.getByRole('checkbox', { name: /^Checkout page layout/ }).waitFor();
  await captureScreen(page, 'my-day/add-search');
  await clickButton(page, 'Choose the board');
  await captureScreen(page, 'my-day/add-board');
});

test('my day with a running timer', async ({ page, workspace }) => {
  const { member } = workspace;
  const task = await createPlannedTask(workspace, member, { title: 'Checkout page layout', plannedMin: 30 });
  await createPlannedTask(workspace, member, {
    title: 'Review the supply contract',
    dayOffset: -1,
    plannedMin: 15,
  });
  const doneTask = await createPlannedTask(workspace, member, {
    title: 'Weekly sales report',
    status: 'done',
  });
  const interval = { startedAt: getInstant(140), stoppedAt: getInstant(50) };
  await member.fetchJson('POST', '/time-entries', { taskId: doneTask.id, ...interval, billable: false });
  await member.fetchJson('POST', '/time-entries', { taskId: task.id, startedAt: getInstant(42) });
  await signIn(page, member);
  await page.getByText('Plan vs fact').waitFor();
  await captureScreen(page, 'my-day/running');
  await page.getByRole('button', { name: /^Logged/ }).click();
  await captureScreen(page, 'my-day/entries');
  await clickButton(page, 'Close');
  await openSection(page, 'Settings');
  await captureScreen(page, 'settings/settings');
});

test('changes that wait and that are not saved', async ({ page, context, workspace }) => {
  const { member, manager } = workspace;
  const task = await createPlannedTask(workspace, member, {
    title: 'Send the spring estimate',
    deadline: getCalendarDate(),
  });
  await signIn(page, member);
  await page.getByText('Plan vs fact').waitFor();

  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Done: Send the spring estimate' }).click();
  await page.getByText('Task done').waitFor({ state: 'hidden' });
  await captureScreen(page, 'my-day/offline');
  await manager.fetchJson('PATCH', `/tasks/${task.id}`, { estimateMin: 45, updatedAt: task.updatedAt });
  await context.setOffline(false);
  await page.getByText('Not saved').waitFor();
  await captureScreen(page, 'my-day/not-saved');

  await failRequests(page, '**/time-entries');
  await page.getByTestId('plan-item').getByRole('button', { name: 'Start timer' }).click();
  await page.getByText('1 change waiting to sync').waitFor();
  await page.getByRole('tab', { name: 'Boards' }).click();
  await captureScreen(page, 'offline/strips');
  await page.getByRole('button', { name: /not saved/ }).click();
  await captureScreen(page, 'offline/not-saved-sheet');
});

test('an empty add sheet and a long timer', async ({ page, workspace }) => {
  const { member } = workspace;
  await signIn(page, member);
  await clickButton(page, 'Add from boards');
  await captureScreen(page, 'my-day/add-empty');
  await clickButton(page, 'Close');

  const task = await createTask(workspace, member, { title: 'Checkout page layout' });
  await member.fetchJson('POST', '/time-entries', { taskId: task.id, startedAt: getInstant(14 * 60) });
  await expect(page.getByText('Still working on it?')).toBeVisible();
  await captureScreen(page, 'timer/long-timer');
  await page.getByLabel('Time worked').fill('20h');
  await clickButton(page, 'Stop and log this time');
  await captureScreen(page, 'timer/long-timer-invalid');
});
