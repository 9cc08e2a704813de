const logins = require('../../dev/logins.json');
const { clickButton, openSection, signIn } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { createWikiPage, focusEditor } = require('../e2e/support/wiki');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

test('wiki with the demo company', async ({ page }) => {
  await signIn(page, logins.admin);
  await openSection(page, 'Wiki');
  for (const title of ['Company handbook', 'Development', 'Release checklist']) {
    await clickButton(page, `Expand ${title}`);
  }
  await captureScreen(page, 'wiki/tree');
  await clickButton(page, 'Actions for Code review');
  await captureScreen(page, 'wiki/actions');
  await clickButton(page, 'Move to…');
  await captureScreen(page, 'wiki/move');
  await page.reload();
  await page.getByLabel('Search pages').fill('release');
  await page.getByText('We release on').waitFor();
  await captureScreen(page, 'wiki/search');
  await page.getByText('We release on').click();
  await captureScreen(page, 'wiki/page');
  const pageUrl = page.url();
  await clickButton(page, 'More actions');
  await clickButton(page, 'Version history');
  await captureScreen(page, 'wiki/history');
  await page.getByText('Version 2').click();
  await captureScreen(page, 'wiki/version');
  await page.goto(pageUrl);
  await clickButton(page, 'Edit');
  await focusEditor(page);
  await page.keyboard.type(' Good luck!');
  await captureScreen(page, 'wiki/editor');
  await reopenInLanguage(page, 'uk', pageUrl);
  await page.getByText('Незбережена чернетка').waitFor();
  await captureScreen(page, 'wiki/page-draft.uk');
  await reopenInLanguage(page, 'pl', '/wiki-editor');
  await page.getByRole('toolbar').waitFor();
  await captureScreen(page, 'wiki/editor-new.pl');
});

test('wiki states', async ({ page, context, workspace }) => {
  const { member, colleague } = workspace;
  await stallRequests(page, '**/wiki-pages/tree');
  await signIn(page, member);
  await openSection(page, 'Wiki');
  await captureScreen(page, 'wiki/loading');
  await failRequests(page, '**/wiki-pages/tree');
  await page.reload();
  await page.getByText('Couldn’t load this').waitFor();
  await captureScreen(page, 'wiki/error');
  await page.unrouteAll();
  await page.reload();
  await page.getByText('No pages yet').waitFor();
  await captureScreen(page, 'wiki/empty');

  const { id, updatedAt } = await createWikiPage(member);
  await page.goto(`/wiki-editor?pageId=${id}`);
  await focusEditor(page);
  await colleague.fetchJson('PATCH', `/wiki-pages/${id}`, { title: 'Rules', updatedAt });
  await clickButton(page, 'Save');
  await page.getByText('Save mine').waitFor();
  await captureScreen(page, 'wiki/conflict');
  await context.setOffline(true);
  await focusEditor(page);
  await page.keyboard.insertText(' Plan the day first.'.repeat(1001));
  await captureScreen(page, 'wiki/too-long-offline');
});
