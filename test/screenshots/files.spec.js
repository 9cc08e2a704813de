const logins = require('../../dev/logins.json');
const { createTask, signIn } = require('../e2e/support/actions');
const { pickFiles } = require('../e2e/support/files');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, stallRequests } = require('./support/capture');

const buildDocument = (name, mimeType) => ({ name, mimeType, buffer: Buffer.alloc(2_500_000) });

test('attachments of the demo company', async ({ page }) => {
  await signIn(page, logins.member);
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('button', { name: /The error states are ready/ }).click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await page.getByText('Delivery prices.csv').scrollIntoViewIfNeeded();
  await captureScreen(page, 'files/attachments');
  await page.getByRole('button', { name: 'Checkout.png', exact: true }).click();
  await captureScreen(page, 'files/viewer');
  await failRequests(page, /\/files\/[\w-]+$/);
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'files/viewer-error');
});

test('upload states', async ({ page, context, workspace }) => {
  const task = await createTask(workspace, workspace.member, { title: 'Send the spring estimate' });
  const attachDocument = async (file) => {
    await page.getByRole('button', { name: 'Attach' }).click();
    await pickFiles(page, page.getByRole('button', { name: 'Document' }), file);
  };
  await signIn(page, workspace.member);
  await page.goto(`/task?taskId=${task.id}`);
  await page.getByText('Add photos or documents').waitFor();
  await captureScreen(page, 'files/empty');
  await failRequests(page, '**/files?*');
  await attachDocument(buildDocument('Spring estimate.pdf', 'application/pdf'));
  await page.getByRole('button', { name: /^Retry/ }).waitFor();
  await stallRequests(page, '**/files?*');
  await attachDocument(buildDocument('Source files for the spring campaign, final.zip', 'application/zip'));
  await captureScreen(page, 'files/uploads');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Attach' }).click();
  await captureScreen(page, 'files/offline');
});

test('profile photo', async ({ page }) => {
  await signIn(page, logins.member);
  await page.goto('/edit-profile');
  await page.getByRole('button', { name: 'Add a photo' }).waitFor();
  await captureScreen(page, 'files/profile-photo');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await captureScreen(page, 'files/profile-photo-sheet');
});
