const { clickButton } = require('./actions');

async function askAssistant(page, text) {
  await page.getByRole('textbox', { name: 'Ask about your work' }).fill(text);
  await clickButton(page, 'Send');
}

module.exports = { askAssistant };
