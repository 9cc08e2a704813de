const { createTask, signIn } = require('./support/actions');
const { createLoggedProject, createProject } = require('./support/billing');
const { expect, test } = require('./support/fixtures');

const createClient = ({ admin }) => admin.fetchJson('POST', '/clients', { name: 'Baltic Foods' });

test('a member adds a contact to a client', async ({ page, workspace }) => {
  await createClient(workspace);
  await signIn(page, workspace.member);
  await page.goto('/clients');
  await page.getByText('Baltic Foods').click();

  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByLabel('Name').fill('Alicja Sikora');
  await page.getByLabel('Phone').fill('+48 600 000 001');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Call Alicja Sikora' })).toBeVisible();
});

test('archiving a client can be undone', async ({ page, workspace }) => {
  const client = await createClient(workspace);
  await signIn(page, workspace.admin);
  await page.goto(`/client?clientId=${client.id}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Archive client' }).click();
  await page.getByText('In the archive').waitFor();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('In the archive')).toBeHidden();
});

test('an Admin creates a client and its project, with a decimal comma in the rate', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.admin);
  await page.goto('/clients');

  await page.getByRole('button', { name: 'Add a client' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Baltic Foods');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Online shop');
  await page.getByLabel('Hourly rate').fill('32,25');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Online shop/ })).toBeVisible();
  const { items } = await workspace.admin.fetchJson('GET', '/projects');
  expect(items).toMatchObject([{ clientName: 'Baltic Foods', hourlyRate: '32.25' }]);
});

test('moving a task with time to a project warns, and sets the client', async ({ page, workspace }) => {
  const { task } = await createLoggedProject(workspace, [30]);
  const client = await createClient(workspace);
  const project = await createProject(workspace, { name: 'Spring campaign', clientId: client.id });
  await signIn(page, workspace.member);
  await page.goto(`/task-form?taskId=${task.id}`);

  await page.getByRole('button', { name: 'Project: Online shop' }).click();
  await page.getByRole('radio', { name: /Spring campaign/ }).click();

  await expect(page.getByText('Unbilled time moves too')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Client: Baltic Foods' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => workspace.member.fetchJson('GET', `/tasks/${task.id}`))
    .toMatchObject({ projectId: project.id, clientId: client.id });
});

test('an Admin deletes a project that has no tasks', async ({ page, workspace }) => {
  await createProject(workspace);
  await signIn(page, workspace.admin);
  await page.goto('/projects');
  await page.getByRole('button', { name: /Online shop/ }).click();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete project' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('an Admin closes a project from its menu', async ({ page, workspace }) => {
  const project = await createProject(workspace);
  await signIn(page, workspace.admin);
  await page.goto(`/project?projectId=${project.id}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Close project' }).click();

  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
});

test('a task that reaches the server after the return to its project is listed', async ({
  page,
  workspace,
}) => {
  const project = await createProject(workspace);
  await signIn(page, workspace.member);
  await page.goto(`/project?projectId=${project.id}`);
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByText('No open tasks').waitFor();

  await createTask(workspace, workspace.member, { title: 'Basket', projectId: project.id });

  await expect(page.getByText('Basket')).toBeVisible();
});
