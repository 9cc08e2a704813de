const { clickButton, signIn } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

/** Saves a new client and leaves the form before the server answers. Returns the request's route. */
async function leaveDuringSave(page, admin) {
  await signIn(page, admin);
  await page.goto('/client-form');
  await page.getByLabel('Name', { exact: true }).fill('Baltic Foods');
  const pendingRoute = new Promise((resolve) => page.route('**/clients', resolve));
  await page.getByRole('button', { name: /^(Save|Create)/ }).click();
  const route = await pendingRoute;
  await clickButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'My Day' })).toBeVisible();
  return route;
}

test('a save that fails after its form was left is still reported', async ({ page, workspace }) => {
  const route = await leaveDuringSave(page, workspace.admin);

  await route.fulfill({ status: 429, json: { code: 'rate_limited', message: 'Scripted' } });

  await expect(page.getByText('Too many attempts')).toBeVisible();
});

test('a save that succeeds after its form was left keeps the tabs', async ({ page, workspace }) => {
  const route = await leaveDuringSave(page, workspace.admin);

  await Promise.all([page.waitForResponse('**/clients'), route.continue()]);

  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(page.getByRole('button', { name: /Baltic Foods/ })).toBeVisible();
});

test('a form scrolls to the picker that the server refused', async ({ page, workspace }) => {
  const error = { code: 'invalid_input', message: 'Scripted', fields: { currency: 'invalid' } };
  const currencyPicker = page.getByRole('button', { name: /^Currency/ });
  await signIn(page, workspace.admin);
  await page.setViewportSize({ width: 360, height: 360 });
  await page.goto('/project-form');
  await page.getByRole('textbox').nth(1).fill('40');
  await page.getByRole('textbox').first().fill('Online shop');
  await expect(currencyPicker).not.toBeInViewport();
  await page.route('**/projects', (route) => route.fulfill({ status: 422, json: error }));

  await page.getByRole('button', { name: /^(Save|Create)/ }).click();

  await expect(page.getByText('This is not valid.')).toBeInViewport();
});
