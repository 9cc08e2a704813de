const logins = require('../../dev/logins.json');
const { clickButton, openSection, signIn } = require('../e2e/support/actions');
const { buildCsvFile, chooseImportFile, getSamplePath } = require('../e2e/support/dataTransfer');
const { pickFiles } = require('../e2e/support/files');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

const CLIENT_LIST = buildCsvFile(`Company;Contact person;Mobile;E-mail;Region
Baltic Foods;Lena Maj;+48 601 234 567;lena@baltic.example;North
Żuraw Logistics;Marek Zając;+48 602 345 678;marek@zuraw.example;South
Кав’ярня Зерно;Ірина Бойко;3.80501E+11;iryna@zerno.example;Kyiv
Northwind Books;Sam Reed;;sam at northwind;
Orlik Bikes;;;;`);

async function scrollToEnd(page) {
  await page.mouse.move(190, 400);
  await page.mouse.wheel(0, 2000);
}

test('imports with the demo company', async ({ page }) => {
  await signIn(page, logins.admin);
  await openSection(page, 'Import and export');
  await captureScreen(page, 'dataTransfer/overview');
  await page.getByRole('button', { name: 'Clients from a spreadsheet' }).click();
  await captureScreen(page, 'dataTransfer/clients-guide');
  await chooseImportFile(page, buildCsvFile(Buffer.from([0xca, 0xeb, 0xb3, 0xba])));
  await page.getByText('not saved as UTF-8').waitFor();
  await captureScreen(page, 'dataTransfer/clients-refused');
  await chooseImportFile(page, CLIENT_LIST);
  await page.getByText('Will be created').waitFor();
  await captureScreen(page, 'dataTransfer/clients-preview');
  await scrollToEnd(page);
  await captureScreen(page, 'dataTransfer/clients-preview-end');
  await page.goto('/trello-import');
  await chooseImportFile(page, getSamplePath('trello.json'));
  await page.getByText('Which list means done?').waitFor();
  await captureScreen(page, 'dataTransfer/trello-preview');
  await reopenInLanguage(page, 'uk', '/trello-import');
  await pickFiles(page, page.getByRole('button', { name: 'Вибрати файл' }), getSamplePath('trello.json'));
  await page.getByText('Oskar Lind').waitFor();
  await captureScreen(page, 'dataTransfer/trello-preview.uk');
  await reopenInLanguage(page, 'pl', '/export');
  await page.getByText('Rozpocznij eksport').waitFor();
  await captureScreen(page, 'dataTransfer/export-empty.pl');
});

test('import and export states', async ({ page, context, workspace }) => {
  await signIn(page, workspace.admin);
  await page.goto('/client-import');
  await chooseImportFile(page, CLIENT_LIST);
  await clickButton(page, 'Import clients');
  await page.getByText('Import finished').waitFor();
  await captureScreen(page, 'dataTransfer/done');
  const runningJob = { kind: 'client_import', status: 'running', progress: 0.62 };
  await page.route('**/imports/*', (route) => route.fulfill({ json: runningJob }));
  await page.reload();
  await page.getByText('62%').waitFor();
  await captureScreen(page, 'dataTransfer/progress');

  await stallRequests(page, '**/exports');
  await page.goto('/export');
  await page.getByRole('heading', { name: 'Export the workspace' }).waitFor();
  await captureScreen(page, 'dataTransfer/export-loading');
  await failRequests(page, '**/exports');
  await page.reload();
  await page.getByText('Couldn’t load this').waitFor();
  await captureScreen(page, 'dataTransfer/export-error');
  await page.unrouteAll();
  await page.reload();
  await clickButton(page, 'Start export');
  await page.getByText('Latest export').waitFor();
  await captureScreen(page, 'dataTransfer/export-ready');
  await context.setOffline(true);
  await captureScreen(page, 'dataTransfer/export-offline');
});
