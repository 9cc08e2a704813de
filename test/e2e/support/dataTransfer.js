const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../../dev/backend');
const { pickFiles } = require('./files');

const getSamplePath = (name) => path.join(ROOT_DIRECTORY, 'server/tests/imports/samples', name);

const buildCsvFile = (text) => ({ name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

function chooseImportFile(page, file) {
  return pickFiles(
    page,
    page.getByRole('button', { name: /^Choose (a|another) file$|^Change$/ }).last(),
    file,
  );
}

/** Opens the choice row called `title`, and picks the option called `label`. */
async function chooseOption(page, title, label) {
  await page.getByRole('button', { name: `${title}:` }).click();
  await page.getByRole('radio', { name: label }).click();
}

module.exports = { buildCsvFile, chooseImportFile, chooseOption, getSamplePath };
