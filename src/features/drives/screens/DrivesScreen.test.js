import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

const DIRECTORY = {
  id: 'signed',
  name: 'Signed',
  isFolder: true,
  creatorName: 'Anna',
  createdAt: '2027-05-04T10:00:00Z',
};

async function openDrives(driveFields) {
  const server = await createFakeServer();
  const drive = { id: 'company', departmentName: null, canWrite: true, ...driveFields };
  const ancestors = [{ id: 'contracts', name: 'Contracts' }];
  await server.scriptResponse('GET /drives', { body: { items: [drive] } });
  await server.scriptResponse('GET /drive-items$', { body: { items: [DIRECTORY], nextCursor: null } });
  await server.scriptResponse('GET /drive-items/signed', { body: { ...DIRECTORY, ancestors } });
  await server.scriptResponse('GET /drive-items/contracts', { body: { ...ancestors[0], ancestors: [] } });
  const phone = createPhone(server);
  await renderSignedInApp(phone);
  await openSection('Drives');
  await screen.findByRole('button', { name: 'Signed' });
  return phone;
}

test("Android's back button goes up one level", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openDrives();
  await pressButton('Signed');
  await screen.findByRole('link', { name: 'Signed' });

  const [, pressBack] = addListener.mock.lastCall;
  await act(async () => pressBack());

  expect(await screen.findByRole('link', { name: 'Contracts' })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'Signed' })).toBeNull();
});

test('a read-only drive has no Add button', async () => {
  await openDrives({ canWrite: false });

  expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
});
