const { randomBytes } = require('node:crypto');
const { readFile } = require('node:fs/promises');

const { createTask, signIn } = require('./support/actions');
const { capturePhoto, pickFiles } = require('./support/files');
const { expect, test } = require('./support/fixtures');

async function openTask(page, member, task) {
  await signIn(page, member);
  await page.goto(`/task?taskId=${task.id}`);
}

async function attachFile(page, sourceName, file) {
  await page.getByRole('button', { name: 'Attach' }).click();
  await pickFiles(page, page.getByRole('button', { name: sourceName }), file);
}

test('a colleague downloads an attached document with the same name and bytes', async ({
  page,
  openPage,
  workspace,
}) => {
  const task = await createTask(workspace, workspace.member, { title: 'Basket' });
  const file = { name: 'Кошторис żółty.pdf', mimeType: 'application/pdf', buffer: randomBytes(300_000) };
  const colleaguePage = await openPage();
  await Promise.all([
    openTask(page, workspace.member, task),
    openTask(colleaguePage, workspace.colleague, task),
  ]);

  await attachFile(page, 'Document', file);
  const [download] = await Promise.all([
    colleaguePage.waitForEvent('download'),
    colleaguePage.getByRole('button', { name: file.name, exact: true }).click(),
  ]);

  expect(download.suggestedFilename()).toBe(file.name);
  expect(file.buffer.equals(await readFile(await download.path()))).toBe(true);
});

test('an attached photo shows as a thumbnail and opens full screen', async ({ page, workspace }) => {
  await openTask(page, workspace.member, await createTask(workspace, workspace.member, { title: 'Basket' }));

  await attachFile(page, 'Photo library', await capturePhoto(page, 'layout.png'));
  await page.getByTestId('file-thumbnail').locator('img').click();

  await expect(page.getByRole('button', { name: 'Share' })).toBeEnabled();
  await expect(page.getByAltText('layout.png').last()).toHaveJSProperty('naturalWidth', 390);
});

test('cancelling an upload aborts its request and attaches nothing', async ({ page, workspace }) => {
  const task = await createTask(workspace, workspace.member, { title: 'Basket' });
  await openTask(page, workspace.member, task);
  await page.route('**/files?*', () => {});
  const requestStarted = page.waitForRequest('**/files?*');
  await attachFile(page, 'Document', {
    name: 'plan.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Plan'),
  });
  const request = await requestStarted;

  await page.getByRole('button', { name: 'Cancel: plan.txt' }).click();

  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
  await expect(page.getByText('plan.txt')).toBeHidden();
});

test('a new profile photo reaches a colleague’s open screen', async ({ page, openPage, workspace }) => {
  const colleaguePage = await openPage();
  await Promise.all([signIn(page, workspace.member), signIn(colleaguePage, workspace.colleague)]);
  await colleaguePage.goto(`/profile?memberId=${workspace.member.id}`);
  await page.goto('/edit-profile');

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickFiles(
    page,
    page.getByRole('button', { name: 'Photo library' }),
    await capturePhoto(page, 'me.png'),
  );

  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await expect(colleaguePage.locator('img[src^="blob:"]')).toBeVisible();
});
