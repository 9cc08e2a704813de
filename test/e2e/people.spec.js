const { clickButton, createTask, openSection, signIn, submitCredentials } = require('./support/actions');
const { expect, test } = require('./support/fixtures');
const { receiveLink } = require('./support/mail');
const { deactivateColleagues } = require('./support/members');

const NEW_PASSWORD = 'a password chosen later';

test('a forgotten password is reset from Sign-in', async ({ page, workspace }) => {
  const { email } = workspace.member;
  await page.goto('/');
  await page.getByLabel('Email').fill(email);

  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send the link');
  await page.goto(await receiveLink(email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await clickButton(page, 'Save password');

  await expect(page.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await signIn(page, { email, password: NEW_PASSWORD });
});

test('deactivation closes the member’s app and offers their tasks to a colleague', async ({
  page,
  openPage,
  workspace,
}) => {
  const task = await createTask(workspace, workspace.admin, {
    title: 'Brief',
    performerId: workspace.member.id,
  });
  const memberPage = await openPage();
  await signIn(memberPage, workspace.member);
  await signIn(page, workspace.admin);
  await page.goto(`/manage-member?memberId=${workspace.member.id}`);

  await clickButton(page, 'Deactivate');
  await clickButton(page, 'Deactivate now');
  await page.getByRole('radio', { name: 'Tomasz Baran' }).click();

  await expect(page.getByText('Tasks reassigned')).toBeVisible();
  expect((await workspace.admin.fetchJson('GET', `/tasks/${task.id}`)).performerId).toBe(
    workspace.colleague.id,
  );
  await expect(memberPage.getByText('No workspace yet')).toBeVisible();
});

test('an Admin creates a department and moves a promoted member into it', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await page.goto('/departments');

  await clickButton(page, 'New department');
  await page.getByLabel('Department name').fill('Support');
  await clickButton(page, 'Create');
  await expect(page.getByText('0 people · 0 boards')).toBeVisible();
  await page.goto(`/manage-member?memberId=${workspace.member.id}`);
  await clickButton(page, 'Role: Member');
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await clickButton(page, 'Department: Design');
  await page.getByRole('radio', { name: 'Support' }).click();
  await clickButton(page, 'Save');
  await expect(page.getByText('Changes saved')).toBeVisible();

  await page.goto('/people');
  await page.getByRole('tab', { name: 'Support' }).click();
  await expect(page.getByRole('button', { name: /Anna Shevchuk.*Support.*Manager/ })).toBeVisible();
});

test('an Admin changes the role of a pending invitation', async ({ page, workspace }) => {
  await workspace.admin.fetchJson('POST', '/invitations', { email: 'daryna@example.com' });
  await signIn(page, workspace.admin);
  await page.goto('/invitations');

  await clickButton(page, 'Edit invitation: daryna@example.com');
  await clickButton(page, 'Role: Member');
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await clickButton(page, 'Save');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Manager', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('an Admin renames the workspace', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await openSection(page, 'Administration');

  await page.getByRole('button', { name: 'Name, language and time zone' }).click();
  await page.getByLabel('Company name').fill('Northern Lights');
  await clickButton(page, 'Save');

  await expect(page.getByText('Northern Lights').filter({ visible: true })).toBeVisible();
});

test('the last member deletes the workspace', async ({ page, workspace }) => {
  await deactivateColleagues(workspace);
  await signIn(page, workspace.admin);
  await openSection(page, 'Administration');

  await clickButton(page, 'Delete workspace');
  await page.getByLabel('Current password').fill(workspace.admin.password);
  await clickButton(page, 'Delete forever');

  await expect(page.getByText('The workspace was deleted')).toBeVisible();
  await expect(page.getByText('No workspace yet')).toBeVisible();
});

test('an edited profile shows at once', async ({ page, workspace }) => {
  await signIn(page, workspace.member);
  await openSection(page, 'My profile');

  await clickButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Phone' }).fill('+48 600 100 200');
  await clickButton(page, 'Save');

  await expect(page.getByText('+48 600 100 200')).toBeVisible();
});

test('a deleted account is signed out and cannot sign in again', async ({ page, workspace }) => {
  await signIn(page, workspace.member);
  await openSection(page, 'Settings');

  await clickButton(page, 'Delete my account');
  await page.getByLabel('Current password').fill(workspace.member.password);
  await clickButton(page, 'Delete forever');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await submitCredentials(page, workspace.member);
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
});
