const logins = require('../../dev/logins.json');
const { clickButton, openSection, signIn } = require('../e2e/support/actions');
const { pickFiles } = require('../e2e/support/files');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, stallRequests } = require('./support/capture');

const buildFile = (name) => ({ name, mimeType: 'application/pdf', buffer: Buffer.alloc(400_000) });

test('a directory and its sheets', async ({ page }) => {
  await signIn(page, logins.admin);
  await openSection(page, 'Drives');
  await clickButton(page, 'Brand');
  await page.getByText('Cover, day.png').waitFor();
  await captureScreen(page, 'drives/directory');
  await clickButton(page, 'Actions: Cover, day.png');
  await captureScreen(page, 'drives/actions');
  await clickButton(page, 'Move to…');
  await captureScreen(page, 'drives/move');
  await page.reload();
  await clickButton(page, 'Sort by: Name');
  await captureScreen(page, 'drives/sort');
  await page.reload();
  await clickButton(page, 'Actions: Cover, day.png');
  await clickButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Cover, night.png');
  await clickButton(page, 'Save');
  await page.getByText('already has something with that name').waitFor();
  await captureScreen(page, 'drives/name-taken');
});

test('drive search and trash', async ({ page }) => {
  await signIn(page, logins.admin);
  await openSection(page, 'Drives');
  await page.getByLabel('Search this drive').fill('poster');
  await page.getByText('Poster A2.pdf').waitFor();
  await captureScreen(page, 'drives/search');
  await clickButton(page, 'Trash');
  await page.getByText('Old office plan.png').waitFor();
  await captureScreen(page, 'drives/trash');
});

test('a read-only drive, as a Member sees it', async ({ page, workspace }) => {
  const { admin, member } = workspace;
  const [{ id, updatedAt }] = (await admin.fetchJson('GET', '/drives')).items;
  await admin.fetchJson('PATCH', `/drives/${id}`, { isReadOnly: true, updatedAt });
  await signIn(page, member);
  await openSection(page, 'Drives');
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen(page, 'drives/read-only');
});

test('uploads to a drive', async ({ page, context, workspace }) => {
  await signIn(page, workspace.member);
  await openSection(page, 'Drives');
  await stallRequests(page, '**/files?*');
  await clickButton(page, 'Add files');
  const files = ['Supply contract.pdf', 'Annex 1.pdf'].map(buildFile);
  await pickFiles(page, page.getByRole('button', { name: 'Document' }), files);
  await captureScreen(page, 'drives/uploading');
  await context.setOffline(true);
  await clickButton(page, 'Add');
  await captureScreen(page, 'drives/add-offline');
});
