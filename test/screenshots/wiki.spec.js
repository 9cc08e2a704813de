const logins = require('../../dev/logins.json');
const { clickButton, openSection, signIn } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { createWikiPage, focusEditor, openLinkSheet } = require('../e2e/support/wiki');
const { captureScreen, failRequests } = require('./support/capture');

const LONG_TITLE = 'How we onboard new colleagues in the Warsaw and Lviv offices during their first month';

test('wiki tree and its sheets', async ({ page }) => {
  await signIn(page, logins.admin);
  await openSection(page, 'Wiki');
  for (const title of ['Company handbook', 'Development', 'Release checklist']) {
    await clickButton(page, `Expand ${title}`);
  }
  await captureScreen(page, 'wiki/tree');
  await clickButton(page, 'Actions: Code review');
  await captureScreen(page, 'wiki/actions');
  await clickButton(page, 'Move to…');
  await captureScreen(page, 'wiki/move');
  await page.reload();
  await page.getByLabel('Search pages').fill('release');
  await page.getByText('We release on').waitFor();
  await captureScreen(page, 'wiki/search');
});

test('wiki page, its history and its editor', async ({ page }) => {
  await signIn(page, logins.member);
  await openSection(page, 'Wiki');
  await clickButton(page, 'Expand Development');
  await clickButton(page, 'Release checklist');
  await page.getByText('We release on').waitFor();
  await captureScreen(page, 'wiki/page');
  const pageUrl = page.url();
  await clickButton(page, 'More actions');
  await clickButton(page, 'Version history');
  await captureScreen(page, 'wiki/history');
  await page.getByText('Version 2').click();
  await captureScreen(page, 'wiki/version');
  await page.goto(pageUrl);
  await clickButton(page, 'Edit');
  await page.getByRole('toolbar').waitFor();
  await page.getByLabel('Page title').fill('Release checklist 2.0');
  await captureScreen(page, 'wiki/editor');
  await clickButton(page, 'Back');
  await page.getByText('Unsaved draft').waitFor();
  await captureScreen(page, 'wiki/page-draft');
});

test('wiki editor with a long title and failed saves', async ({ page, context, workspace }) => {
  const { member, colleague } = workspace;
  const { id, updatedAt } = await createWikiPage(member, { title: LONG_TITLE });
  await signIn(page, member);
  await page.goto(`/wiki-editor?pageId=${id}`);
  await focusEditor(page);
  await captureScreen(page, 'wiki/editor-long-title');
  await colleague.fetchJson('PATCH', `/wiki-pages/${id}`, { title: 'Rules', updatedAt });
  await clickButton(page, 'Save');
  await page.getByText('Save mine').waitFor();
  await captureScreen(page, 'wiki/conflict');
  await failRequests(page, `**/wiki-pages/${id}`);
  await clickButton(page, 'Save mine');
  await page.getByText('Not saved.').waitFor();
  await captureScreen(page, 'wiki/save-failed');
  await context.setOffline(true);
  await focusEditor(page);
  await page.keyboard.insertText(' Plan the day first.'.repeat(1001));
  await captureScreen(page, 'wiki/too-long-offline');
});

test('wiki editor for a new subpage', async ({ page, workspace }) => {
  const parent = await createWikiPage(workspace.member, { title: LONG_TITLE });
  await signIn(page, workspace.member);
  await page.goto(`/wiki-editor?parentId=${parent.id}`);
  await page.getByRole('toolbar').waitFor();
  await clickButton(page, 'Save');
  await captureScreen(page, 'wiki/editor-new-error');
  await focusEditor(page);
  await page.keyboard.type('Our site');
  await openLinkSheet(page);
  await page.getByLabel('Address').fill('ftp://example.com');
  await clickButton(page, 'Done');
  await captureScreen(page, 'wiki/link-error');
  await page.reload();
  await clickButton(page, 'Discard draft');
  await captureScreen(page, 'wiki/discard-draft');
});

test('wiki trash and the draft of a deleted page', async ({ page, workspace }) => {
  const { admin } = workspace;
  const { id } = await createWikiPage(admin);
  await signIn(page, admin);
  await page.goto(`/wiki-editor?pageId=${id}`);
  await page.getByLabel('Page title').fill('Company handbook');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Company handbook'));
  await admin.fetchJson('DELETE', `/wiki-pages/${id}`);
  await page.goto('/wiki');
  await page.getByText('was deleted').waitFor();
  await captureScreen(page, 'wiki/deleted-page-draft');
  await clickButton(page, 'Trash');
  await page.getByText('Kept until').waitFor();
  await captureScreen(page, 'wiki/trash');
  await clickButton(page, 'Empty the trash');
  await captureScreen(page, 'wiki/empty-trash');
});
