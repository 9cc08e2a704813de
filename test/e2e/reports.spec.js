const { readFileSync } = require('node:fs');

const { signIn } = require('./support/actions');
const { createLoggedProject } = require('./support/billing');
const { expect, test } = require('./support/fixtures');

test('a Manager exports the team’s hours', async ({ page, workspace }) => {
  await createLoggedProject(workspace, [90]);
  await signIn(page, workspace.manager);
  await page.goto('/reports');
  await page.getByRole('tab', { name: 'Team hours' }).click();
  await page.getByText('Online shop 1:30').waitFor();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export to XLSX' }).click();

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^Team hours .+\.xlsx$/);
  expect(readFileSync(await download.path(), 'latin1')).toContain('xl/workbook.xml');
});

test('a member removes their time from a deleted task through the week report', async ({
  page,
  workspace,
}) => {
  const { task } = await createLoggedProject(workspace, [90]);
  await workspace.member.fetchJson('DELETE', `/tasks/${task.id}`);
  await signIn(page, workspace.member);
  await page.goto('/reports');

  await page.getByRole('button', { name: /Basket/ }).click();
  await page.getByRole('button', { name: /Anna Shevchuk/ }).click();
  await page.getByRole('button', { name: 'Delete this time' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByText('It was deleted, or it belongs to another workspace.').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Nothing in this week')).toBeVisible();
});
