import { screen } from '@testing-library/react-native';

import { buildPickedFile } from '../../../../test/support/fakeFiles';
import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

const PREVIEW = {
  columns: [{ heading: 'Firma', example: 'Zerno', field: 'client' }],
  hasHeader: true,
  newClientCount: 1,
  existingClientCount: 0,
  newContactCount: 0,
  existingContactCount: 0,
  clients: [{ name: 'Zerno', isExisting: false, newContactCount: 0 }],
  badRows: [],
};

async function previewFile(response) {
  const server = await createFakeServer({ role: 'admin' });
  await server.scriptResponse('POST /imports/clients', response);
  const phone = createPhone(server);
  phone.services.filePicker.pickDocuments.mockResolvedValue([buildPickedFile({ name: 'clients.csv' })]);
  await renderSignedInApp(phone);
  await openSection('Import and export');
  await pressButton(/Clients from a spreadsheet/);
  await pressButton('Choose a file');
}

test('a bad row is shown with its number', async () => {
  await previewFile({
    body: { ...PREVIEW, badRows: [{ rowNumber: 7, problem: 'invalid_email', value: 'x' }] },
  });

  expect(await screen.findByText('Row 7 · x')).toBeOnTheScreen();
});

test('a file with nothing new cannot be imported', async () => {
  await previewFile({ body: { ...PREVIEW, newClientCount: 0, existingClientCount: 1 } });

  expect(await screen.findByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('a CSV that is not UTF-8 is refused with how to save it', async () => {
  await previewFile({ status: 422, body: { code: 'import_not_utf8', message: 'Scripted' } });

  expect(await screen.findByText(/choose Save As and then “CSV UTF-8”/)).toBeOnTheScreen();
});
