const { clickButton, signIn } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

const clickBesideSheet = (page) => page.mouse.click(195, 120);

test.beforeEach(async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await page.goto('/departments');
  await clickButton(page, 'New department');
  // A click waits for the end of the opening animation.
  await page.getByRole('textbox').click();
});

test('the screen behind a sheet is hidden from screen readers', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Departments' })).toHaveCount(0);
});

test('a tap beside an unchanged sheet closes it', async ({ page }) => {
  await clickBesideSheet(page);

  await expect(page.getByRole('heading', { name: 'Departments' })).toBeVisible();
});

test('a tap beside a sheet keeps its typed text until the member discards it', async ({ page }) => {
  await page.getByRole('textbox').fill('Marketing');

  await clickBesideSheet(page);
  await clickButton(page, 'Keep editing');

  await expect(page.getByRole('textbox')).toHaveValue('Marketing');
});

test('a sheet opens with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();

  await clickButton(page, 'New department');

  await expect(page.getByRole('textbox')).toBeInViewport();
});
