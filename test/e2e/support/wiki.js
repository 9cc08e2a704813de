const { expect } = require('@playwright/test');

const getEditor = (page) => page.frameLocator('iframe').getByRole('textbox');

/** Waits for the editor and puts the caret at the end of its text. */
async function focusEditor(page) {
  await page.getByRole('toolbar').waitFor();
  await getEditor(page).click();
  await page.keyboard.press('Control+End');
}

/** Selects all text and presses Link. The selection reaches the toolbar by a message, with no visible sign. */
async function openLinkSheet(page) {
  await expect(async () => {
    await getEditor(page).press('Control+A');
    await page.getByRole('button', { name: 'Link', exact: true }).click({ delay: 200, timeout: 5000 });
    await page.getByLabel('Address').waitFor({ timeout: 5000 });
  }).toPass({ timeout: 40_000 });
}

function buildContent(text) {
  return { type: 'doc', content: [{ type: 'paragraph', content: [{ type: 'text', text }] }] };
}

function createWikiPage(member, { text = 'Welcome', ...fields } = {}) {
  return member.fetchJson('POST', '/wiki-pages', {
    title: 'Handbook',
    content: buildContent(text),
    ...fields,
  });
}

module.exports = { buildContent, createWikiPage, focusEditor, getEditor, openLinkSheet };
