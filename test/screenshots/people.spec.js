const logins = require('../../dev/logins.json');
const { createTask, signIn, submitCredentials } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { deactivateColleagues } = require('../e2e/support/members');
const { captureScreen } = require('./support/capture');

const LONG_NAME = 'Konstantynopolitańczykowianeczka-Вернигоренко Międzynarodowa';

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

async function captureWithText(page, text, name, variantNames) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `people/${name}`, variantNames);
}

test('directory and profiles', async ({ page }) => {
  await signIn(page, logins.member);
  await page.goto('/people');
  await clickButton(page, 'Marta Wójcik');
  await captureWithText(page, 'Time zone', 'profile-for-member');
  await page.goto('/people');
  await page.getByPlaceholder('Name, position or email').fill('zzz');
  await captureWithText(page, 'Nothing found', 'directory-no-match');
  await page.goto('/edit-profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await clickButton(page, 'Save');
  await captureWithText(page, 'Fill this in.', 'edit-profile-errors');
  await clickButton(page, /photo$/);
  await captureWithText(page, 'Profile photo', 'photo-menu');
});

test('invitations', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/invitations');
  await captureWithText(page, 'Expired on', 'invitations');
  await clickButton(page, 'Edit invitation');
  await captureWithText(page, 'Edit invitation', 'invitation-edit');
  await clickButton(page, 'Role:');
  await captureWithText(page, 'Manages everything', 'role-options');
  await page.goto('/invitations');
  await clickButton(page, 'Revoke');
  await captureWithText(page, 'will stop working', 'invitation-revoke');
  await page.goto('/invite');
  await page.getByRole('textbox', { name: 'Email' }).fill(logins.member.email);
  await clickButton(page, 'Send invitation');
  await captureWithText(page, 'already in the workspace', 'invite-errors');
});

test('departments and the workspace', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/departments');
  await clickButton(page, 'New department');
  await page.getByLabel('Department name').fill('design');
  await page.getByLabel('Department name').press('Enter');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await captureScreen(page, 'people/department-errors');
  await page.reload();
  await clickButton(page, 'Design');
  await captureWithText(page, 'Show people', 'department-actions');
  await clickButton(page, 'Delete');
  await captureWithText(page, 'This department still has', 'department-in-use', ['light']);
  await page.goto('/edit-workspace');
  await clickButton(page, 'Time zone:');
  await captureWithText(page, 'Abidjan', 'time-zones', ['light', 'dark']);
  await page.goto('/administration');
  await clickButton(page, 'Delete workspace');
  await captureWithText(page, 'Other people still use', 'workspace-delete-refused');
});

test('deactivation', async ({ page, workspace }) => {
  await createTask(workspace, workspace.admin, { title: 'Brief', performerId: workspace.member.id });
  await signIn(page, workspace.admin);
  await page.goto(`/manage-member?memberId=${workspace.member.id}`);
  await clickButton(page, 'Deactivate');
  await captureWithText(page, 'They lose access', 'deactivate');
  await clickButton(page, 'Deactivate now');
  await captureWithText(page, 'Who takes over', 'reassign');
  await clickButton(page, 'Close');
  await captureWithText(page, 'Reactivate', 'manage-member-deactivated');
  await deactivateColleagues(workspace);
  await page.goto('/members');
  await page.getByRole('tab', { name: 'Deactivated' }).click();
  await captureWithText(page, 'Tomasz Baran', 'members-deactivated');
  await page.goto('/administration');
  await clickButton(page, 'Delete workspace');
  await captureWithText(page, 'Delete forever', 'workspace-delete');
});

test('a new workspace', async ({ page, workspace }) => {
  await workspace.admin.fetchJson('POST', '/clients', { name: 'Zerno' });
  const directory = await workspace.admin.fetchJson('GET', '/directory');
  const members = directory.members.filter(({ id }) => id === workspace.admin.id);
  await page.route('**/directory', (route) => route.fulfill({ json: { ...directory, members } }));
  await signIn(page, workspace.admin);
  await page.getByText('Add a client').scrollIntoViewIfNeeded();
  await captureScreen(page, 'people/getting-started');
});

test('signed out', async ({ page }) => {
  await page.goto('/');
  await captureWithText(page, 'Forgot your password?', 'sign-in');
  await clickButton(page, 'Change server');
  await page.getByLabel('Server address').fill('two words');
  await clickButton(page, 'Save');
  await captureWithText(page, 'Enter an address such as', 'server-errors');
  await page.goto('/');
  await clickButton(page, 'Forgot your password?');
  await page.getByLabel('Your email').fill('nobody.with.a.very.long.address@accounting.northlight.example');
  await captureScreen(page, 'people/forgot-password');
  await clickButton(page, 'Send the link');
  await captureWithText(page, 'Check your email', 'forgot-password-sent');
  await submitCredentials(page, logins.noWorkspace);
  await captureWithText(page, 'No workspace yet', 'no-workspace');
});

test('workspaces with long names', async ({ page }) => {
  await page.route('**/auth/{login,workspaces}', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('Wisła Architekci', `Wisła ${LONG_NAME}`);
    await route.fulfill({ response, body });
  });
  await submitCredentials(page, logins.multiWorkspace);
  await captureWithText(page, 'Choose a workspace', 'workspace-picker');
  await clickButton(page, 'Wisła');
  await page.getByRole('heading', { name: 'My Day' }).waitFor();
  await page.goto('/settings');
  await clickButton(page, /^Workspace/);
  await captureWithText(page, 'Workspaces', 'workspace-switcher');
});

test('settings and account', async ({ page }) => {
  await signIn(page, logins.member);
  await page.goto('/change-password');
  await clickButton(page, 'Save');
  await captureWithText(page, 'Fill this in.', 'change-password-errors');
  await page.goto('/settings');
  await clickButton(page, 'Language');
  await captureWithText(page, 'Polski', 'language');
  await clickButton(page, 'Close');
  await clickButton(page, 'Delete my account');
  await captureWithText(page, 'Delete forever', 'delete-account');
});
