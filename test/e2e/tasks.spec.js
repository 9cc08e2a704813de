const logins = require('../../dev/logins.json');
const { clickButton, createTask, signIn } = require('./support/actions');
const { chooseBoardAction, openBoard, pressButton } = require('./support/boardActions');
const { expect, test } = require('./support/fixtures');

const listItems = async (member, path) => (await member.fetchJson('GET', path)).items;

async function openTask(page, member, task, tab = 'details') {
  await signIn(page, member);
  await page.goto(`/task?taskId=${task.id}&tab=${tab}`);
  await expect(page.getByRole('heading', { name: task.title })).toBeVisible();
}

async function createTimedTask(workspace) {
  const task = await createTask(workspace, workspace.member, { title: 'Basket' });
  const interval = { startedAt: '2026-05-04T09:00:00Z', stoppedAt: '2026-05-04T09:45:00Z' };
  await workspace.member.fetchJson('POST', '/time-entries', { taskId: task.id, ...interval });
  return task;
}

test("a Manager's correction of a time entry shows who made it", async ({ page, workspace }) => {
  await openTask(page, workspace.manager, await createTimedTask(workspace), 'time');

  await pressButton(page, /0:45/);
  await page.getByRole('switch', { name: 'Billable' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByText('Not billable · Corrected by Piotr Nowak')).toBeVisible();
});

test('a member deletes their own time entry', async ({ page, workspace }) => {
  await openTask(page, workspace.member, await createTimedTask(workspace), 'time');

  await pressButton(page, /0:45/);
  await pressButton(page, 'Delete this time');
  await pressButton(page, /^Delete$/);

  await expect.poll(() => listItems(workspace.member, '/time-entries')).toEqual([]);
});

test('the author edits a comment', async ({ page, workspace }) => {
  const { member } = workspace;
  const task = await createTask(workspace, member, { title: 'Basket' });
  await member.fetchJson('POST', `/tasks/${task.id}/comments`, { text: 'Redy' });
  await openTask(page, member, task, 'comments');

  await pressButton(page, 'Comment actions');
  await page.getByLabel('Text', { exact: true }).fill('Ready');
  await pressButton(page, 'Save');

  await expect.poll(() => listItems(member, `/tasks/${task.id}/comments`)).toMatchObject([{ text: 'Ready' }]);
});

test('the Deadline row sets the deadline', async ({ page, workspace }) => {
  const { member } = workspace;
  await openTask(page, member, await createTask(workspace, member, { title: 'Basket' }));

  await pressButton(page, /^Deadline/);
  await page.getByLabel('YYYY-MM-DD').fill('2030-05-07');
  await pressButton(page, /^Done$/);

  await expect.poll(() => listItems(member, '/tasks')).toMatchObject([{ deadline: '2030-05-07' }]);
});

test("a member can time a colleague's task but not edit it", async ({ page, workspace }) => {
  const task = await createTask(workspace, workspace.colleague, { title: 'Basket' });

  await openTask(page, workspace.member, task);

  await expect(page.getByRole('button', { name: 'Start timer' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit task|Mark as done|Move to/ })).toHaveCount(0);
});

test('the form moves a task to another board', async ({ page, workspace }) => {
  const { manager, departmentId } = workspace;
  const columns = ['new', 'done'].map((key) => ({ key, title: key }));
  const board = await manager.fetchJson('POST', '/boards', { departmentId, name: 'Campaigns', columns });
  await openTask(page, manager, await createTask(workspace, manager, { title: 'Basket', status: 'review' }));

  await pressButton(page, 'Edit task');
  await pressButton(page, 'Board: Website');
  await page.getByRole('radio', { name: 'Campaigns' }).click();
  await pressButton(page, 'Save');

  await expect.poll(() => listItems(manager, '/tasks')).toMatchObject([{ boardId: board.id, status: 'new' }]);
});

test('an Admin creates a template with a checklist', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await page.goto('/task-templates');

  await pressButton(page, 'New template');
  await page.getByLabel('Title').fill('Release');
  await page.getByLabel('Estimate').fill('1,5h');
  await pressButton(page, 'Add item');
  await page.getByPlaceholder('Item 1').fill('Deploy');
  await pressButton(page, 'Save');

  await expect(page.getByText('1 h 30 min · 1 checklist item')).toBeVisible();
});

test('an archived board takes no new tasks', async ({ page, workspace }) => {
  await signIn(page, workspace.manager);
  await openBoard(page);

  await chooseBoardAction(page, 'Archive board');

  await expect(page.getByText('Archived: takes no new tasks').first()).toBeVisible();
  await expect
    .poll(() => listItems(workspace.manager, '/boards'))
    .toMatchObject([{ archivedAt: expect.any(String) }]);
});

test('older done tasks load on demand', async ({ page }) => {
  await signIn(page, logins.member);
  await openBoard(page, 'Website projects');
  await page.getByRole('tab', { name: 'Done' }).click();
  const oldTaskTitle = page.getByRole('region').getByText('Kick-off call');
  await expect(oldTaskTitle).toHaveCount(0);

  await pressButton(page, /older task/);

  await expect(oldTaskTitle).toBeVisible();
});

test('a template is renamed and then deleted', async ({ page, workspace }) => {
  await workspace.admin.fetchJson('POST', '/task-templates', { title: 'Release', checklist: ['Tag'] });
  await signIn(page, workspace.admin);
  await page.goto('/task-templates');

  await clickButton(page, 'Edit template: Release');
  await page.getByLabel('Title', { exact: true }).fill('Hotfix');
  await clickButton(page, 'Save');
  await clickButton(page, 'Edit template: Hotfix');
  await clickButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No templates yet')).toBeVisible();
});

test('time is added by hand as not billable', async ({ page, workspace }) => {
  const task = await createTask(workspace, workspace.member, { title: 'Basket' });
  await signIn(page, workspace.member);
  await page.goto(`/time-entry-form?taskId=${task.id}`);

  await page.getByRole('switch', { name: 'Billable' }).click();
  await page.getByRole('button', { name: /^(Save|Add time)$/ }).click();

  await expect
    .poll(async () => (await workspace.member.fetchJson('GET', `/time-entries?taskId=${task.id}`)).items)
    .toMatchObject([{ billable: false }]);
});

test('the Performer row offers the member first and assigns them', async ({ page, workspace }) => {
  const { colleague } = workspace;
  await openTask(page, colleague, await createTask(workspace, colleague, { title: 'Basket' }));

  await pressButton(page, /^Performer/);
  await page.getByRole('radio').nth(1).filter({ hasText: 'You' }).click();

  await expect.poll(() => listItems(colleague, '/tasks')).toMatchObject([{ performerId: colleague.id }]);
});
