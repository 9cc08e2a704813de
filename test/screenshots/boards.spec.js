const logins = require('../../dev/logins.json');
const { createTask, signIn } = require('../e2e/support/actions');
const { createLoggedProject } = require('../e2e/support/billing');
const {
  chooseBoardAction,
  findCard,
  liftCard,
  openBoard,
  pressButton,
} = require('../e2e/support/boardActions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen } = require('./support/capture');

const pressTab = (page, name) => page.getByRole('tab', { name }).click();

async function openDemoBoard(page, login) {
  await signIn(page, login);
  await openBoard(page, 'Website projects');
  await pressTab(page, 'In progress');
}

async function openDemoTask(page, login) {
  await openDemoBoard(page, login);
  await findCard(page, 'Checkout page layout').click();
}

test('board list', async ({ page }) => {
  await signIn(page, logins.manager);
  await pressTab(page, 'Boards');
  await captureScreen(page, 'boards/list');
  await pressTab(page, 'My tasks');
  await captureScreen(page, 'boards/my-tasks');
  await pressButton(page, 'Filters');
  await captureScreen(page, 'boards/filters');
  await pressButton(page, /^Department/);
  await page.getByRole('radio', { name: 'Sales' }).click();
  await pressButton(page, 'Apply');
  await captureScreen(page, 'boards/no-filter-match');
});

test('board', async ({ page }) => {
  await openDemoBoard(page, logins.manager);
  await captureScreen(page, 'boards/board');
  await liftCard(page, 'Connect the booking form');
  await page.mouse.up();
  await captureScreen(page, 'boards/move');
  await pressButton(page, 'Close');
  await pressButton(page, /^Search$/);
  await page.getByPlaceholder('Search this board').fill('pay');
  await captureScreen(page, 'boards/search');
  await pressButton(page, 'Close search');
  await liftCard(page, 'Checkout page layout');
  await page.mouse.move(210, 500, { steps: 5 });
  await captureScreen(page, 'boards/drag', ['light', 'dark']);
});

test('managing a board', async ({ page }) => {
  await openDemoBoard(page, logins.manager);
  await pressButton(page, 'Actions: Website projects');
  await captureScreen(page, 'boards/menu');
  await pressButton(page, 'Delete board');
  await captureScreen(page, 'boards/delete');
  await pressButton(page, 'Cancel');
  await chooseBoardAction(page, 'Edit board');
  await captureScreen(page, 'boards/form');
  await pressButton(page, 'Remove column 2');
  await captureScreen(page, 'boards/remove-column');
});

test('archived and deleted boards', async ({ page, workspace }) => {
  const { manager, boardId } = workspace;
  await createTask(workspace, manager, { title: 'Spring price list' });
  await manager.fetchJson('DELETE', `/boards/${boardId}`);
  await signIn(page, workspace.member);
  await pressTab(page, 'Boards');
  await pressButton(page, 'Archived boards');
  await captureScreen(page, 'boards/archive');
  await pressButton(page, 'Website');
  await captureScreen(page, 'boards/archived');
  await manager.fetchJson('DELETE', `/boards/${boardId}/permanent`);
  await page.getByText('This board is gone').waitFor();
  await captureScreen(page, 'boards/missing');
});

test('a deleted task with time', async ({ page, workspace }) => {
  const { task } = await createLoggedProject(workspace, [30, 90]);
  await workspace.member.fetchJson('DELETE', `/tasks/${task.id}`);
  await signIn(page, workspace.member);
  await page.goto(`/task?taskId=${task.id}`);
  await page.getByText('This task is gone').waitFor();
  await captureScreen(page, 'tasks/deleted');
});

test('a queued change on a card', async ({ page, context, workspace }) => {
  await createTask(workspace, workspace.member, { title: 'Spring price list' });
  await signIn(page, workspace.member);
  await openBoard(page);
  await findCard(page, 'Spring price list').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'Start timer: Spring price list');
  await captureScreen(page, 'boards/offline');
});

test('task details', async ({ page }) => {
  await openDemoTask(page, logins.admin);
  await captureScreen(page, 'tasks/details');
  await pressButton(page, /^Performer/);
  await captureScreen(page, 'tasks/performer');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'tasks/menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit task');
  await captureScreen(page, 'tasks/edit');
  await page.getByRole('button', { name: 'Add item' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tasks/edit-checklist');
});

test('a Member’s view of a colleague’s task', async ({ page }) => {
  await openDemoBoard(page, logins.member);
  await findCard(page, 'Connect the booking form').click();
  await captureScreen(page, 'tasks/details-read-only');
});

test('task time', async ({ page }) => {
  await openDemoTask(page, logins.admin);
  await pressTab(page, 'Time');
  await captureScreen(page, 'tasks/time');
  await pressButton(page, /\d:\d\d–/);
  await captureScreen(page, 'tasks/time-form');
  await pressButton(page, 'Delete this time');
  await captureScreen(page, 'tasks/time-delete');
});

test('task comments', async ({ page }) => {
  await openDemoTask(page, logins.member);
  await pressTab(page, 'Comments');
  await captureScreen(page, 'tasks/comments');
  await pressButton(page, 'Comment actions');
  await captureScreen(page, 'tasks/comment-edit');
  await pressButton(page, 'Delete comment');
  await captureScreen(page, 'tasks/comment-delete');
});

test('new task and templates', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/task-form');
  await pressButton(page, 'Create task');
  await captureScreen(page, 'tasks/create');
  await page.goto('/task-templates');
  await page.getByText('Website release').waitFor();
  await captureScreen(page, 'tasks/templates');
  await pressButton(page, 'Edit template: Website release');
  await captureScreen(page, 'tasks/template-form');
  await pressButton(page, /^Delete$/);
  await captureScreen(page, 'tasks/template-delete');
});
