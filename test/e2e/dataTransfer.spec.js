const { readFileSync } = require('node:fs');

const { clickButton, openSection, signIn } = require('./support/actions');
const { buildCsvFile, chooseImportFile, chooseOption, getSamplePath } = require('./support/dataTransfer');
const { expect, test } = require('./support/fixtures');

async function openTransferRow(page, member, name) {
  await signIn(page, member);
  await openSection(page, 'Import and export');
  await page.getByRole('button', { name }).click();
}

test('an Admin imports clients from a CSV', async ({ page, workspace }) => {
  await openTransferRow(page, workspace.admin, 'Clients from a spreadsheet');
  await chooseImportFile(page, getSamplePath('clients.csv'));

  await clickButton(page, 'Import clients');
  await clickButton(page, 'Open clients');

  await expect(page.getByRole('button', { name: /Кав’ярня Зерно/ })).toBeVisible();
});

test('a column with an unknown heading is assigned in the preview', async ({ page, workspace }) => {
  await openTransferRow(page, workspace.admin, 'Clients from a spreadsheet');
  await chooseImportFile(page, buildCsvFile('Phone;Partner\n0501234567;Zerno'));

  await chooseOption(page, 'Partner', 'Client');
  await clickButton(page, 'Import clients');

  await expect(page.getByText('Added: 1 client, 1 contact.')).toBeVisible();
});

test('a list without headings keeps its first client', async ({ page, workspace }) => {
  await openTransferRow(page, workspace.admin, 'Clients from a spreadsheet');
  await chooseImportFile(page, buildCsvFile('Acme\nZerno'));

  await page.getByRole('switch', { name: 'Columns have headings' }).click();
  await chooseOption(page, 'Column 1', 'Client');
  await clickButton(page, 'Import clients');

  await expect(page.getByText('Added: 2 clients, 0 contacts.')).toBeVisible();
});

test('the exported XLSX imports back', async ({ page, workspace }) => {
  const client = await workspace.admin.fetchJson('POST', '/clients', { name: 'Żuraw Logistics' });
  const downloadPromise = page.waitForEvent('download');
  await openTransferRow(page, workspace.admin, 'Clients to XLSX');
  const buffer = readFileSync(await (await downloadPromise).path());
  await workspace.admin.fetchJson('DELETE', `/clients/${client.id}`);

  await page.getByRole('button', { name: 'Clients from a spreadsheet' }).click();
  await chooseImportFile(page, { name: 'Clients.xlsx', mimeType: 'application/octet-stream', buffer });
  await clickButton(page, 'Import clients');
  await clickButton(page, 'Open clients');

  await expect(page.getByRole('button', { name: /Żuraw Logistics/ })).toBeVisible();
});

test('a Manager imports a Trello board with their choices', async ({ page, workspace }) => {
  await openTransferRow(page, workspace.manager, 'Board from Trello');
  await chooseImportFile(page, getSamplePath('trello.json'));

  await chooseOption(page, 'Which list means done?', 'Ideas');
  await chooseOption(page, 'Oskar Lind', 'Tomasz Baran');
  await clickButton(page, 'Import board');
  await clickButton(page, 'Open board');

  await expect(page.getByText('Sesja zdjęciowa')).toBeVisible();
  const { items } = await workspace.manager.fetchJson('GET', '/tasks?query=Плакати');
  expect(items).toMatchObject([{ status: 'done', performerId: workspace.colleague.id }]);
});

test('an Admin downloads the workspace as a ZIP', async ({ page, workspace }) => {
  await openTransferRow(page, workspace.admin, 'Export the workspace');
  await clickButton(page, 'Start export');

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: /^crewday-.*\.zip$/ }).click();

  expect(readFileSync(await (await downloadPromise).path()).includes('data/members.json')).toBe(true);
});

test('an Admin deletes their export', async ({ page, workspace }) => {
  await openTransferRow(page, workspace.admin, 'Export the workspace');
  await clickButton(page, 'Start export');

  await clickButton(page, 'Delete export');
  await clickButton(page, 'Delete');

  await expect(page.getByText('Your data is yours')).toBeVisible();
});
