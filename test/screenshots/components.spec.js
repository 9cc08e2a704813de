const logins = require('../../dev/logins.json');
const { clickButton, createTask, signIn } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen } = require('./support/capture');

test('the drawer', async ({ page }) => {
  await signIn(page, logins.admin);
  await clickButton(page, 'Open menu');
  await captureScreen(page, 'components/drawer');
});

test('a form with its sheets', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/task-form');
  await page.getByRole('button', { name: /^Performer/ }).click();
  await captureScreen(page, 'components/option-sheet-long');
  await page.getByRole('textbox', { name: 'Search' }).fill('Nobody');
  await captureScreen(page, 'components/option-sheet-no-match');
  await clickButton(page, 'Close');
  await page.getByRole('button', { name: /^Board/ }).click();
  await captureScreen(page, 'components/option-sheet');
  await clickButton(page, 'Close');
  await page.getByLabel('Description').fill('Ask the client first');
  await page.getByRole('button', { name: /^Create/ }).click();
  await captureScreen(page, 'components/form-errors');
  await clickButton(page, 'Back');
  await captureScreen(page, 'components/discard-form');
});

test('a sheet with input', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await page.goto('/departments');
  await clickButton(page, 'New department');
  await page.getByRole('textbox').fill('Marketing');
  await captureScreen(page, 'components/input-sheet');
  await clickButton(page, 'Close');
  await captureScreen(page, 'components/discard-sheet');
});

test('an action sheet', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await page.goto('/departments');
  await page.getByRole('button', { name: /^Design/ }).click();
  await captureScreen(page, 'components/action-sheet');
});

test('rows with values, and a breadcrumb', async ({ page, workspace }) => {
  const task = await createTask(workspace, workspace.admin, {
    title: 'Basket',
    performerId: workspace.admin.id,
  });
  await signIn(page, workspace.admin);
  await page.goto(`/task?taskId=${task.id}`);
  await page.getByRole('button', { name: /^Deadline/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'components/value-rows');
  await page.goto('/drives');
  await page.getByRole('link').first().waitFor();
  await captureScreen(page, 'components/breadcrumb', ['uk', 'pl-large']);
});

test('a record that is gone', async ({ page, workspace }) => {
  await signIn(page, workspace.member);
  await page.goto(`/client?clientId=${crypto.randomUUID()}`);
  await page.getByText('It was deleted').waitFor();
  await captureScreen(page, 'components/not-found');
});

test('an error state beside a floating button', async ({ page, context, workspace }) => {
  await signIn(page, workspace.member);
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'components/error-with-floating-button');
});
