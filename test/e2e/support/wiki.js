const getEditor = (page) => page.frameLocator('iframe').getByRole('textbox');

/** Waits for the editor and puts the caret at the end of its text. */
async function focusEditor(page) {
  await page.getByRole('toolbar').waitFor();
  await getEditor(page).click();
  await page.keyboard.press('Control+End');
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

module.exports = { buildContent, createWikiPage, focusEditor, getEditor };
