const { randomBytes } = require('node:crypto');
const { readFileSync } = require('node:fs');

const { clickButton, openSection, signIn } = require('./support/actions');
const { pickFiles } = require('./support/files');
const { expect, test } = require('./support/fixtures');

async function openDrives(page, member) {
  await signIn(page, member);
  await openSection(page, 'Drives');
}

async function uploadFiles(page, files) {
  await clickButton(page, 'Add files');
  await pickFiles(page, page.getByRole('button', { name: 'Document' }), files);
}

const buildFile = (name, buffer = Buffer.from('Terms')) => ({ name, mimeType: 'application/pdf', buffer });
const createDirectory = (member, name) => member.fetchJson('POST', '/drive-items', { name, isFolder: true });
const getItem = (page, name) => page.getByRole('button', { name, exact: true });

test('a colleague downloads the bytes that a member uploaded', async ({ page, openPage, workspace }) => {
  const file = buildFile('Угода Żuraw.pdf', randomBytes(300_000));
  await openDrives(page, workspace.member);
  await uploadFiles(page, [file]);
  await getItem(page, file.name).waitFor();
  const colleaguePage = await openPage();
  await openDrives(colleaguePage, workspace.colleague);

  const downloadPromise = colleaguePage.waitForEvent('download');
  await getItem(colleaguePage, file.name).click();

  expect(readFileSync(await (await downloadPromise).path()).equals(file.buffer)).toBe(true);
});

test('two uploads with one name are both kept', async ({ page, workspace }) => {
  await openDrives(page, workspace.member);

  await uploadFiles(page, [buildFile('Terms.pdf'), buildFile('Terms.pdf')]);

  await expect(getItem(page, 'Terms (2).pdf')).toBeVisible();
  await expect(getItem(page, 'Terms.pdf')).toBeVisible();
});

test('a taken directory name is refused and stays in the field', async ({ page, workspace }) => {
  await createDirectory(workspace.member, 'Contracts');
  await openDrives(page, workspace.member);
  await clickButton(page, 'Add');
  await clickButton(page, 'New folder');

  await page.getByRole('textbox', { name: 'Name' }).fill('contracts');
  await clickButton(page, 'Create');

  await expect(page.getByText('already has something with that name')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('contracts');
});

test('a directory moves into another', async ({ page, workspace }) => {
  const parent = await createDirectory(workspace.member, 'Contracts');
  const child = await createDirectory(workspace.member, 'Signed');
  await openDrives(page, workspace.member);

  await clickButton(page, 'Actions: Signed');
  await clickButton(page, 'Move to…');
  await page.getByRole('dialog').getByRole('button', { name: 'Contracts' }).click();
  await clickButton(page, 'Move here');

  await expect(page.getByText('Moved to')).toBeVisible();
  expect((await workspace.member.fetchJson('GET', `/drive-items/${child.id}`)).parentId).toBe(parent.id);
});

test('Undo restores a deleted item', async ({ page, workspace }) => {
  await createDirectory(workspace.member, 'Contracts');
  await openDrives(page, workspace.member);
  await clickButton(page, 'Actions: Contracts');
  await clickButton(page, 'Delete');
  await page.getByText('Nothing here yet').waitFor();

  await clickButton(page, 'Undo');

  await expect(getItem(page, 'Contracts')).toBeVisible();
});

test('uploads show Offline without a connection', async ({ page, context, workspace }) => {
  await openDrives(page, workspace.member);
  await page.getByText('Nothing here yet').waitFor();
  await context.setOffline(true);

  await clickButton(page, 'Add files');

  await expect(page.getByRole('dialog')).toContainText('Offline');
  await expect(page.getByRole('button', { name: 'Document' })).toBeDisabled();
});

test('a directory of 5,000 files renders only the rows near the viewport', async ({ page, workspace }) => {
  const items = Array.from({ length: 5000 }, (_, index) => ({
    id: `${index}`,
    name: `Scan ${index}.pdf`,
    mime: 'application/pdf',
    size: 1000,
  }));
  await page.route('**/drive-items?*', (route) => route.fulfill({ json: { items, nextCursor: null } }));
  await openDrives(page, workspace.member);
  await getItem(page, 'Scan 3.pdf').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500_000);
    await expect(getItem(page, 'Scan 4999.pdf')).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await page.getByRole('button', { name: /^Scan/ }).count()).toBeLessThan(100);
});

test('a drive that an Admin makes read-only takes no files from a Member', async ({
  page,
  openPage,
  workspace,
}) => {
  await signIn(page, workspace.admin);
  await page.goto('/manage-drives');
  await page.getByRole('switch').first().click();
  await expect(page.getByRole('switch').first()).toBeChecked();

  const memberPage = await openPage();
  await signIn(memberPage, workspace.member);
  await openSection(memberPage, 'Drives');

  await expect(memberPage.getByText('Read-only')).toBeVisible();
  await expect(memberPage.getByRole('button', { name: 'Add files' })).toBeHidden();
});

test('an Admin empties the trash', async ({ page, workspace }) => {
  const directory = await workspace.admin.fetchJson('POST', '/drive-items', { name: 'Old', isFolder: true });
  await workspace.admin.fetchJson('DELETE', `/drive-items/${directory.id}`);
  await signIn(page, workspace.admin);
  await openSection(page, 'Drives');

  await clickButton(page, 'Trash');
  await clickButton(page, 'Empty the trash');
  await clickButton(page, 'Delete for good');

  await expect(page.getByText('The trash is empty')).toBeVisible();
});

test('a renamed directory keeps its new name in another sort order', async ({ page, workspace }) => {
  await createDirectory(workspace.member, 'Contracts');
  await openDrives(page, workspace.member);

  await clickButton(page, 'Actions: Contracts');
  await clickButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Agreements');
  await clickButton(page, 'Save');
  await clickButton(page, 'Sort by: Name');
  await page.getByRole('radio', { name: 'Newest' }).click();

  await expect(getItem(page, 'Sort by: Newest')).toBeVisible();
  await expect(getItem(page, 'Agreements')).toBeVisible();
});
