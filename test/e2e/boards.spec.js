const { clickButton, createPlannedTask, createTask, signIn } = require('./support/actions');
const { chooseBoardAction, findCard, liftCard, openBoard, pressButton } = require('./support/boardActions');
const { expect, test } = require('./support/fixtures');

const getTask = (member, task) => member.fetchJson('GET', `/tasks/${task.id}`);

async function listTitles(workspace) {
  const { items } = await workspace.member.fetchJson('GET', `/boards/${workspace.boardId}/tasks`);
  return items.map((task) => task.title);
}

async function filterByPerformer(page, name) {
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: 'Performer', exact: true }).click();
  await page.getByRole('radio', { name }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('acceptance 5: dragging a card to Done sets doneAt and shows it done on My Day', async ({
  page,
  workspace,
}) => {
  const { member } = workspace;
  const task = await createPlannedTask(workspace, member, { title: 'Basket' });
  await signIn(page, member);
  await openBoard(page);

  await liftCard(page, 'Basket');
  await page.mouse.move(380, 400, { steps: 5 });
  await expect(page.getByRole('tab', { name: 'Done' })).toHaveAttribute('aria-selected', 'true');
  await page.mouse.up();

  await expect.poll(async () => (await getTask(member, task)).doneAt).not.toBeNull();
  await page.getByRole('tab', { name: 'My Day' }).click();
  await expect(page.getByRole('checkbox', { name: 'Basket' })).toBeChecked();
});

test('acceptance 6: a performer filter is still applied after reopening the app', async ({
  page,
  workspace,
}) => {
  const { member, colleague } = workspace;
  await createTask(workspace, member, { title: 'Basket', performerId: member.id });
  await createTask(workspace, member, { title: 'Gallery', performerId: colleague.id });
  await signIn(page, member);
  await openBoard(page);
  await filterByPerformer(page, 'Tomasz Baran');

  await page.goto('/');
  await openBoard(page);

  await expect(findCard(page, 'Gallery')).toBeVisible();
  await expect(findCard(page, 'Basket')).toHaveCount(0);
});

test('acceptance 8: a title edited offline is saved after reconnecting', async ({
  page,
  context,
  workspace,
}) => {
  const { member } = workspace;
  const task = await createTask(workspace, member, { title: 'Basket' });
  await signIn(page, member);
  await openBoard(page);
  await findCard(page, 'Basket').click();
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Edit task' }).click();
  await page.getByLabel('Title').fill('Basket with discounts');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Waiting to sync', { exact: true }).last()).toBeVisible();
  await context.setOffline(false);

  await expect.poll(async () => (await getTask(member, task)).title).toBe('Basket with discounts');
});

test('a card dropped between two filtered cards is between them unfiltered', async ({ page, workspace }) => {
  const { member } = workspace;
  for (const title of ['Hidden one', 'First', 'Hidden two', 'Second', 'Moved']) {
    await createTask(workspace, member, {
      title,
      performerId: title.startsWith('Hidden') ? null : member.id,
    });
  }
  await signIn(page, member);
  await openBoard(page);
  await filterByPerformer(page, 'Anna Shevchuk');
  const secondBox = await findCard(page, 'Second').boundingBox();

  await liftCard(page, 'Moved');
  await page.mouse.move(150, secondBox.y + 10, { steps: 5 });
  await page.mouse.up();

  await expect
    .poll(() => listTitles(workspace))
    .toEqual(['Hidden one', 'First', 'Moved', 'Hidden two', 'Second']);
});

test('a card held at the bottom edge scrolls its column to the end', async ({ page, workspace }) => {
  for (let number = 1; number <= 14; number += 1) {
    await createTask(workspace, workspace.member, { title: `Card ${number}.` });
  }
  await signIn(page, workspace.member);
  await openBoard(page);

  const columnBox = await page.getByRole('region', { name: 'New' }).boundingBox();

  await liftCard(page, 'Card 1.');
  await page.mouse.move(150, columnBox.y + columnBox.height - 5, { steps: 5 });
  await expect(findCard(page, 'Card 14.')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect.poll(async () => (await listTitles(workspace)).at(-1)).toBe('Card 1.');
});

test('a colleague’s change appears on the open board', async ({ page, workspace }) => {
  const task = await createTask(workspace, workspace.colleague, { title: 'Basket' });
  await signIn(page, workspace.member);
  await openBoard(page);
  await expect(findCard(page, 'Basket')).toBeVisible();

  await workspace.colleague.fetchJson('PATCH', `/tasks/${task.id}`, {
    title: 'Checkout',
    updatedAt: task.updatedAt,
  });

  await expect(findCard(page, 'Checkout')).toBeVisible();
});

test('a Manager removes a column and chooses where its tasks go', async ({ page, workspace }) => {
  const task = await createTask(workspace, workspace.member, { title: 'Basket', status: 'review' });
  await signIn(page, workspace.manager);
  await openBoard(page);

  await chooseBoardAction(page, 'Edit board');
  await page.getByRole('button', { name: 'Remove column 3' }).click();
  await page.getByRole('radio', { name: 'In progress' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(async () => (await getTask(workspace.member, task)).status).toBe('in_progress');
});

test('a board, task, time and comment made offline all reach the server', async ({
  page,
  context,
  workspace,
}) => {
  const { manager } = workspace;
  await signIn(page, manager);
  await page.getByRole('tab', { name: 'Boards' }).click();
  await page.getByRole('button', { name: 'Website' }).waitFor();
  await context.setOffline(true);

  await pressButton(page, 'New board');
  await page.getByLabel('Name', { exact: true }).fill('Campaigns');
  await pressButton(page, 'Create board');
  await pressButton(page, 'Campaigns');
  await pressButton(page, 'New task');
  await page.getByLabel('Title').fill('Brief');
  await pressButton(page, 'Create task');
  await findCard(page, 'Brief').click();
  await page.getByRole('tab', { name: 'Time' }).click();
  await pressButton(page, 'Add time');
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Comments' }).click();
  await page.getByLabel('Write a comment').fill('Draft is ready');
  await pressButton(page, 'Send comment');
  await context.setOffline(false);

  await expect
    .poll(async () => (await manager.fetchJson('GET', '/tasks')).items)
    .toMatchObject([{ title: 'Brief', loggedMinutes: 60, commentCount: 1 }]);
});

test('a Manager adds a column and moves it earlier', async ({ page, workspace }) => {
  await signIn(page, workspace.manager);
  await openBoard(page);

  await chooseBoardAction(page, 'Edit board');
  await clickButton(page, 'Add column');
  await page.getByRole('textbox', { name: 'Column 4' }).fill('Blocked');
  await clickButton(page, 'Move column 4 earlier');
  await clickButton(page, 'Save');

  await expect
    .poll(async () => (await workspace.manager.fetchJson('GET', `/boards/${workspace.boardId}`)).columns)
    .toMatchObject(['New', 'In progress', 'Blocked', 'Review', 'Done'].map((title) => ({ title })));
});

for (const [label, option] of [
  ['Department', 'Sales'],
  ['Board', 'Leads'],
]) {
  test(`the ${label} filter hides the other boards`, async ({ page, workspace }) => {
    const department = await workspace.admin.fetchJson('POST', '/departments', { name: 'Sales' });
    await workspace.admin.fetchJson('POST', '/boards', { departmentId: department.id, name: 'Leads' });
    await signIn(page, workspace.member);
    await page.getByRole('tab', { name: 'Boards' }).click();

    await clickButton(page, 'Filters');
    await clickButton(page, label);
    await page.getByRole('radio', { name: option }).click();
    await clickButton(page, 'Apply');

    await expect(page.getByRole('button', { name: /^Leads/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Website' })).toBeHidden();
  });
}

test('a Manager deletes a board after a confirmation that names it', async ({ page, workspace }) => {
  await signIn(page, workspace.manager);
  await openBoard(page);

  await chooseBoardAction(page, 'Delete board');
  await page
    .getByRole('dialog', { name: 'Delete “Website”?' })
    .getByRole('button', { name: 'Delete board' })
    .click();

  await expect(page.getByText('No boards yet')).toBeVisible();
  expect((await workspace.manager.fetchJson('GET', '/boards')).items).toEqual([]);
});

test('the tasks of a board that a colleague deletes leave My Day', async ({ page, workspace }) => {
  await createPlannedTask(workspace, workspace.member, { title: 'Basket' });
  await signIn(page, workspace.member);
  await expect(page.getByRole('checkbox', { name: 'Basket' })).toBeVisible();

  await workspace.manager.fetchJson('DELETE', `/boards/${workspace.boardId}/permanent`);

  await expect(page.getByRole('checkbox', { name: 'Basket' })).toHaveCount(0);
});

test('a task made offline for a deleted board is saved to another with its time', async ({
  page,
  context,
  workspace,
}) => {
  const { manager, member, departmentId } = workspace;
  const otherBoard = await manager.fetchJson('POST', '/boards', { departmentId, name: 'Campaigns' });
  await signIn(page, member);
  await openBoard(page);
  await page.getByText('No tasks on this board').waitFor();
  await context.setOffline(true);
  await pressButton(page, 'New task');
  await page.getByLabel('Title').fill('Brief');
  await pressButton(page, 'Create task');
  await findCard(page, 'Brief').click();
  await page.getByRole('tab', { name: 'Time' }).click();
  await pressButton(page, 'Add time');
  await pressButton(page, 'Save');
  await manager.fetchJson('DELETE', `/boards/${workspace.boardId}/permanent`);
  await context.setOffline(false);

  await pressButton(page, '2 changes not saved · Review');
  await pressButton(page, /^Edit$/);
  await pressButton(page, 'Create task');

  await expect
    .poll(async () => (await member.fetchJson('GET', '/tasks')).items)
    .toMatchObject([{ title: 'Brief', boardId: otherBoard.id, loggedMinutes: 60 }]);
});

test('a new board is in the only department unless another is chosen', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await page.getByRole('tab', { name: 'Boards' }).click();

  await pressButton(page, 'New board');

  await expect(page.getByRole('button', { name: 'Department: Design' })).toBeVisible();
});
