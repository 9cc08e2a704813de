const logins = require('../../dev/logins.json');
const { openSection, signIn, submitCredentials } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

test('acceptance 1: a wrong password shows an error and stays on Sign-in', async ({ page, workspace }) => {
  await submitCredentials(page, { email: workspace.member.email, password: 'incorrect' });

  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('acceptance 11: switching to Polish changes the labels without a restart', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.member);
  await openSection(page, 'Settings');
  await page.getByRole('button', { name: 'Language' }).click();

  await page.getByRole('radio', { name: 'Polski' }).click();

  await expect(page.getByRole('heading', { name: 'Ustawienia' })).toBeVisible();
  await page.getByRole('button', { name: 'Wstecz' }).click();
  await expect(page.getByText('Brak zadań na dziś')).toBeVisible();
});

test('the switcher shows a timer that runs in another workspace', async ({ page }) => {
  await submitCredentials(page, logins.multiWorkspace);
  await page.getByRole('button', { name: 'Northlight Studio' }).click();
  await page
    .getByRole('button', { name: /^Start timer/ })
    .first()
    .click();
  await openSection(page, 'Switch workspace');
  await page.getByRole('dialog').getByRole('button', { name: 'Wisła Architekci' }).click();
  await page.getByText('No tasks planned today').waitFor();

  await openSection(page, 'Switch workspace');

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Northlight Studio' })).toContainText(
    'Timer running',
  );
});

test("a link to a higher role's form shows a refusal instead", async ({ page, workspace }) => {
  await signIn(page, workspace.manager);

  await page.goto('/client-form');

  await expect(page.getByText('For Admins only')).toBeVisible();
});
