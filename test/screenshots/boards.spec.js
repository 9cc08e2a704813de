const logins = require('../../dev/logins.json');
const { createTask, signIn } = require('../e2e/support/actions');
const { findCard, liftCard, openBoard, pressButton } = require('../e2e/support/boardActions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

const pressTab = (page, name) => page.getByRole('tab', { name }).click();
const getAppPath = (page) => page.url().replace(/^https?:\/\/[^/]+/, '');

test('boards with the demo company', async ({ page }) => {
  await signIn(page, logins.manager);
  await pressTab(page, 'Boards');
  await captureScreen(page, 'boards/list');
  await pressButton(page, 'Filters');
  await captureScreen(page, 'boards/filters');
  await pressButton(page, 'Close');
  await pressTab(page, 'My tasks');
  await captureScreen(page, 'boards/my-tasks');
  await page.getByRole('tab', { name: 'Boards' }).first().click();
  await pressButton(page, 'Website projects');
  await pressTab(page, 'In progress');
  await captureScreen(page, 'boards/board');
  await liftCard(page, 'Checkout page layout');
  await page.mouse.move(210, 500, { steps: 5 });
  await captureScreen(page, 'boards/drag');
  await page.mouse.move(190, 230, { steps: 5 });
  await page.mouse.up();
  await liftCard(page, 'Connect the booking form');
  await page.mouse.up();
  await captureScreen(page, 'boards/move');
  await pressButton(page, 'Close');
  await pressButton(page, /^Search$/);
  await page.getByPlaceholder('Search this board').fill('pay');
  await captureScreen(page, 'boards/search');
  await pressButton(page, 'Edit board');
  await captureScreen(page, 'boards/form');
});

test('task with the demo company', async ({ page }) => {
  await signIn(page, logins.admin);
  await openBoard(page, 'Website projects');
  await pressTab(page, 'In progress');
  await findCard(page, 'Checkout page layout').click();
  await captureScreen(page, 'tasks/details');
  const taskPath = getAppPath(page);
  await pressTab(page, 'Time');
  await captureScreen(page, 'tasks/time');
  await pressButton(page, 'Add time');
  await captureScreen(page, 'tasks/time-form');
  await pressButton(page, 'Back');
  await pressTab(page, 'Comments');
  await captureScreen(page, 'tasks/comments');
  await pressButton(page, 'Edit task');
  await captureScreen(page, 'tasks/edit');
  await page.goto('/task-form');
  await pressButton(page, 'Create task');
  await captureScreen(page, 'tasks/create');
  await page.goto('/task-templates');
  await page.getByText('Website release').waitFor();
  await captureScreen(page, 'tasks/templates');
  await pressButton(page, 'Edit template: Website release');
  await captureScreen(page, 'tasks/template-form');

  await reopenInLanguage(page, 'uk', taskPath);
  await page.getByText('Чекліст').waitFor();
  await captureScreen(page, 'tasks/details-uk');
  await reopenInLanguage(page, 'pl', '/boards');
  await pressButton(page, 'Website projects');
  await captureScreen(page, 'boards/board-pl');
});

test('empty and offline states', async ({ page, context, workspace }) => {
  await signIn(page, workspace.member);
  await openBoard(page);
  await captureScreen(page, 'boards/empty');
  await createTask(workspace, workspace.member, { title: 'Spring price list' });
  await findCard(page, 'Spring price list').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Start timer: Spring price list');
  await captureScreen(page, 'boards/offline');
});

test('loading and error states', async ({ page, workspace }) => {
  await stallRequests(page, '**/boards/*/tasks');
  await signIn(page, workspace.member);
  await openBoard(page);
  await captureScreen(page, 'boards/loading');
  await failRequests(page, '**/boards/*/tasks');
  await page.goto(`/board?boardId=${workspace.boardId}`);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'boards/error');
});
