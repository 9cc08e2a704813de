const logins = require('../../dev/logins.json');
const { clickButton, signIn } = require('../e2e/support/actions');
const { buildCsvFile, chooseImportFile, getSamplePath } = require('../e2e/support/dataTransfer');
const { test } = require('../e2e/support/fixtures');
const { captureScreen } = require('./support/capture');

const CLIENT_LIST = buildCsvFile(`Company;Contact person;Mobile;E-mail;Region
Baltic Foods;Lena Maj;+48 601 234 567;lena@baltic.example;North
Żuraw Logistics;Marek Zając;+48 602 345 678;marek@zuraw.example;South
Кав’ярня Зерно;Ірина Бойко;3.80501E+11;iryna@zerno.example;Kyiv
Northwind Books;Sam Reed;;sam at northwind;
Orlik Bikes;;;;`);

async function captureWithText(page, text, name) {
  await page.getByText(text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `dataTransfer/${name}`);
}

async function reloadWithResponse(page, urlPattern, json) {
  await page.route(urlPattern, (route) => route.fulfill({ json }));
  await page.reload();
}

test('import previews', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/client-import');
  await chooseImportFile(page, buildCsvFile(Buffer.from([0xca, 0xeb, 0xb3, 0xba])));
  await captureWithText(page, 'not saved as UTF-8', 'clients-refused');
  await chooseImportFile(page, buildCsvFile('Baltic Foods;+48 601 234 567\nOrlik Bikes;'));
  await captureWithText(page, 'No column is marked', 'clients-without-headings');
  await chooseImportFile(page, CLIENT_LIST);
  await captureWithText(page, 'Will be created', 'clients-preview');
  await captureWithText(page, 'Orlik Bikes', 'clients-preview-end');
  await page.goto('/trello-import');
  await chooseImportFile(page, getSamplePath('trello.json'));
  await captureWithText(page, 'Which list means done?', 'trello-preview');
  await captureWithText(page, 'Older comments', 'trello-preview-end');
});

test('import jobs', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await page.goto('/client-import');
  await chooseImportFile(page, CLIENT_LIST);
  await clickButton(page, 'Import clients');
  await captureWithText(page, 'Import finished', 'import-done');
  const job = { kind: 'client_import', progress: 0.62 };
  await reloadWithResponse(page, '**/imports/*', { ...job, status: 'running' });
  await captureWithText(page, '62%', 'import-running');
  await reloadWithResponse(page, '**/imports/*', { ...job, status: 'failed', errorCode: 'internal_error' });
  await captureWithText(page, 'The import failed', 'import-failed');
});

test('export jobs', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await page.goto('/export');
  await clickButton(page, 'Start export');
  await captureWithText(page, 'Latest export', 'export-ready');
  await clickButton(page, 'Delete export');
  await captureWithText(page, 'The archive is removed', 'export-delete');
  const { items } = await workspace.admin.fetchJson('GET', '/exports');
  const runningJob = { status: 'running', progress: 0.4 };
  await reloadWithResponse(page, '**/exports', { items: [runningJob, ...items] });
  await captureWithText(page, 'Packing your workspace', 'export-running');
  const failedJob = { status: 'failed', errorCode: 'unavailable' };
  await reloadWithResponse(page, '**/exports', { items: [failedJob, ...items] });
  await captureWithText(page, 'The export failed', 'export-failed');
});
