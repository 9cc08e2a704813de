const { clickButton, signIn } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

test('a save that fails after its form was left is still reported', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await page.goto('/client-form');
  await page.getByLabel('Name').fill('Baltic Foods');
  const heldRoute = new Promise((resolve) => page.route('**/clients', resolve));
  await page.getByRole('button', { name: /^(Save|Create)/ }).click();
  const route = await heldRoute;
  await clickButton(page, 'Back');

  await route.fulfill({ status: 429, json: { code: 'rate_limited', message: 'Scripted' } });

  await expect(page.getByText('Too many attempts')).toBeVisible();
});

test('a form scrolls to the picker that the server refused', async ({ page, workspace }) => {
  const error = { code: 'invalid_input', message: 'Scripted', fields: { departmentId: 'invalid' } };
  await signIn(page, workspace.admin);
  await page.setViewportSize({ width: 360, height: 360 });
  await page.goto(`/board-form?departmentId=${workspace.departmentId}`);
  await page.getByRole('textbox').first().fill('Sales');
  await page.getByRole('button', { name: 'Add column' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: /^Department/ })).not.toBeInViewport();
  await page.route('**/boards', (route) => route.fulfill({ status: 422, json: error }));

  await page.getByRole('button', { name: /^(Save|Create)/ }).click();

  await expect(page.getByRole('button', { name: /^Department/ })).toBeInViewport();
});
