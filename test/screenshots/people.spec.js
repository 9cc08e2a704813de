const logins = require('../../dev/logins.json');
const { createTask, signIn, submitCredentials } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `people/${name}`);
}

test('directory and profiles', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/people');
  await captureWithText(page, 'James Carter', 'directory');
  await clickButton(page, 'Anna Shevchuk');
  await captureWithText(page, 'Time zone', 'profile');
  await page.goto('/edit-profile');
  await captureWithText(page, 'Position', 'edit-profile');
  await page.goto('/people');
  await page.getByPlaceholder('Name, position or email').fill('zzz');
  await captureWithText(page, 'Nothing found', 'directory-no-match');
  await reopenInLanguage(page, 'uk', '/people');
  await clickButton(page, 'Андрій Бондаренко');
  await captureWithText(page, 'Часовий пояс', 'profile.uk');
});

test('administration', async ({ page }) => {
  await signIn(page, logins.admin);
  for (const [path, text] of [
    ['administration', 'Invitations'],
    ['members', 'James Carter'],
    ['invitations', 'Expired on'],
    ['invite', 'Language of the invitation'],
    ['edit-workspace', 'Company name'],
    ['departments', 'Development'],
  ]) {
    await page.goto(`/${path}`);
    await captureWithText(page, text, path);
  }
  await clickButton(page, 'Design');
  await captureWithText(page, 'Show people', 'department-actions');
  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete department');
  await captureWithText(page, 'This department still has', 'department-in-use');
  await reopenInLanguage(page, 'pl', '/invitations');
  await captureWithText(page, 'Wygasło', 'invitations.pl');
  await reopenInLanguage(page, 'uk', '/administration');
  await captureWithText(page, 'Запрошення', 'administration.uk');
});

test('deactivation', async ({ page, workspace }) => {
  await createTask(workspace, workspace.admin, { title: 'Brief', performerId: workspace.member.id });
  await signIn(page, workspace.admin);
  await page.goto(`/manage-member?memberId=${workspace.member.id}`);
  await captureWithText(page, 'Deactivate', 'manage-member');
  await clickButton(page, 'Deactivate');
  await clickButton(page, 'Deactivate now');
  await captureWithText(page, 'Who takes over', 'reassign');
  await clickButton(page, 'Close');
  await captureWithText(page, 'Reactivate', 'manage-member-deactivated');
});

test('states', async ({ page, context, workspace }) => {
  const membersUrl = `${process.env.E2E_SERVER_URL}/members*`;
  await signIn(page, workspace.admin);
  await stallRequests(page, membersUrl);
  await page.goto('/people');
  await captureWithText(page, 'Design', 'directory-loading');
  await failRequests(page, membersUrl);
  await page.goto('/people');
  await captureWithText(page, 'Retry', 'directory-error');
  await page.goto('/invitations');
  await captureWithText(page, 'No pending invitations', 'invitations-empty');
  await page.goto('/departments');
  await page.getByText('3 people').waitFor();
  await context.setOffline(true);
  await captureWithText(page, 'Offline', 'departments-offline');
});

test('account', async ({ page }) => {
  await page.goto('/');
  await captureWithText(page, 'Forgot your password?', 'sign-in');
  await clickButton(page, 'Forgot your password?');
  await page.getByLabel('Your email').fill('nobody@example.com');
  await captureScreen(page, 'people/forgot-password');
  await clickButton(page, 'Send the link');
  await captureWithText(page, 'Check your email', 'forgot-password-sent');
  await submitCredentials(page, logins.noWorkspace);
  await captureWithText(page, 'No workspace yet', 'no-workspace');
  await clickButton(page, 'Sign out');
  await page.getByLabel('Email').waitFor();
  await signIn(page, logins.member);
  await page.goto('/change-password');
  await clickButton(page, 'Save');
  await captureWithText(page, 'Fill this in.', 'change-password');
  await page.goto('/settings');
  await clickButton(page, 'Delete my account');
  await captureWithText(page, 'Delete forever', 'delete-account');
});
