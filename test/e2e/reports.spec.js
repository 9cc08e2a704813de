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
