const { editorOutput } = require('../cases/wikiContent.json');
const { clickButton, openSection, signIn } = require('./support/actions');
const { expect, test } = require('./support/fixtures');
const { buildContent, createWikiPage, focusEditor, getEditor, openLinkSheet } = require('./support/wiki');

async function openEditor(page, member, wikiPage) {
  await signIn(page, member);
  await page.goto(`/wiki-page?pageId=${wikiPage.id}`);
  await clickButton(page, 'Edit');
  await focusEditor(page);
}

async function savePage(page, buttonName = 'Save') {
  await clickButton(page, buttonName);
  await expect(page.locator('iframe')).toHaveCount(0);
}

test('a member writes, edits and reads a page', async ({ page, workspace }) => {
  await signIn(page, workspace.member);
  await openSection(page, 'Wiki');
  await clickButton(page, 'New page');
  await page.getByLabel('Page title').fill('Release checklist');
  await focusEditor(page);
  await page.keyboard.type('Before you start');
  await clickButton(page, 'Heading');
  await savePage(page);

  await clickButton(page, 'Edit');
  await focusEditor(page);
  await page.keyboard.type('\nRun the tests');
  await clickButton(page, 'Checklist');
  await savePage(page);

  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText('Run the tests');
});

test('saving a new page again after a lost response keeps one page, with the latest title', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.member);
  await page.goto('/wiki-editor');
  await page.getByLabel('Page title').fill('Release');
  await focusEditor(page);
  await page.route('**/wiki-pages', (route) => route.fetch().then(() => route.fulfill({ status: 504 })));
  await clickButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await page.unroute('**/wiki-pages');

  await page.getByLabel('Page title').fill('Release checklist');
  await savePage(page);

  const { items } = await workspace.member.fetchJson('GET', '/wiki-pages');
  expect(items).toMatchObject([{ title: 'Release checklist' }]);
});

test('TenTap loads and saves every kind of node unchanged', async ({ page, workspace }) => {
  const wikiPage = await createWikiPage(workspace.member, { content: editorOutput });
  await openEditor(page, workspace.member, wikiPage);

  const requestPromise = page.waitForRequest(
    (request) => request.url().endsWith(wikiPage.id) && request.method() === 'PATCH',
  );
  await savePage(page);

  expect((await requestPromise).postDataJSON().content).toEqual(editorOutput);
});

test('the toolbar links the selected text', async ({ page, workspace }) => {
  await openEditor(page, workspace.member, await createWikiPage(workspace.member));
  await openLinkSheet(page);

  await page.getByLabel('Address').fill('example.com');
  await clickButton(page, 'Done');

  await expect(getEditor(page).getByRole('link')).toHaveAttribute('href', 'https://example.com');
});

test('a draft survives a restart', async ({ page, workspace }) => {
  await openEditor(page, workspace.member, await createWikiPage(workspace.member));
  await page.keyboard.insertText(' aboard');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Welcome aboard'));

  await page.reload();

  await expect(getEditor(page)).toHaveText('Welcome aboard');
});

test("a conflicting save keeps the member's text", async ({ page, workspace }) => {
  const { member, colleague } = workspace;
  const wikiPage = await createWikiPage(member);
  const path = `/wiki-pages/${wikiPage.id}`;
  await openEditor(page, member, wikiPage);
  await page.keyboard.type(' aboard');
  await colleague.fetchJson('PATCH', path, { content: buildContent('Hello'), updatedAt: wikiPage.updatedAt });

  await clickButton(page, 'Save');
  await savePage(page, 'Save mine');

  expect((await member.fetchJson('GET', path)).content).toEqual(buildContent('Welcome aboard'));
});

test('an old version is restored from the history', async ({ page, workspace }) => {
  await openEditor(page, workspace.member, await createWikiPage(workspace.member));
  await page.keyboard.type(' aboard');
  await savePage(page);

  await clickButton(page, 'More actions');
  await clickButton(page, 'Version history');
  await page.getByText('Version 1').click();
  await clickButton(page, 'Restore this version');

  await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
  await expect(page.getByText('Welcome', { exact: true })).toBeVisible();
});

test('a page moves under another and is restored from the trash with it', async ({ page, workspace }) => {
  await createWikiPage(workspace.member);
  await createWikiPage(workspace.member, { title: 'Holidays' });
  await signIn(page, workspace.member);
  await openSection(page, 'Wiki');

  await clickButton(page, 'Actions: Holidays');
  await clickButton(page, 'Move to…');
  await page.getByRole('radio', { name: 'Handbook' }).click();
  await clickButton(page, 'Expand Handbook');
  await clickButton(page, 'Actions: Handbook');
  await clickButton(page, 'Delete');
  await page.getByText('No pages yet').waitFor();
  await clickButton(page, 'Trash');
  await clickButton(page, 'Restore Handbook');
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Holidays', exact: true })).toBeVisible();
});

test('an Admin empties the trash', async ({ page, workspace }) => {
  const wikiPage = await createWikiPage(workspace.member);
  await workspace.member.fetchJson('DELETE', `/wiki-pages/${wikiPage.id}`);
  await signIn(page, workspace.admin);
  await page.goto('/wiki-trash');

  await clickButton(page, 'Empty the trash');
  await clickButton(page, 'Delete for good');

  await expect(page.getByText('The trash is empty')).toBeVisible();
});

test('a checklist item in the editor has a 44-point target', async ({ page, workspace }) => {
  await openEditor(page, workspace.member, await createWikiPage(workspace.member, { content: editorOutput }));

  const { width, height } = await getEditor(page).locator('label').first().boundingBox();

  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('a tree of 2,000 pages renders only the rows near the viewport', async ({ page, workspace }) => {
  const items = Array.from({ length: 2000 }, (_, index) => ({
    id: `${index}`,
    parentId: null,
    title: `Page ${index}`,
  }));
  await page.route('**/wiki-pages/tree', (route) => route.fulfill({ json: { items } }));
  await signIn(page, workspace.member);
  await openSection(page, 'Wiki');
  await page.getByText('Page 3', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(page.getByText('Page 1999')).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await page.getByTestId('wiki-tree-row').count()).toBeLessThan(100);
});
