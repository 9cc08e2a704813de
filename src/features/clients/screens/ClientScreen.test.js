import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { buildPage } from '../../../../test/support/billingRecords';
import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { pressButton, pressByRole, renderSignedInApp } from '../../../../test/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const CLIENT = { id: 'client-1', name: 'Baltic Foods', projectCount: 0, openTaskCount: 0, canEdit: false };
const CONTACT = {
  id: 'contact-1',
  clientId: CLIENT.id,
  name: 'Alicja Sikora',
  phone: '+48 600 000 001',
  email: 'alicja@example.com',
};

let server;

beforeEach(async () => {
  server = await createFakeServer();
  await server.scriptResponse('GET /clients', { body: buildPage(CLIENT) });
  await server.scriptResponse('GET /clients/client-1', { body: CLIENT });
  await server.scriptResponse('GET /clients/client-1/contacts', { body: buildPage(CONTACT) });
  await server.scriptResponse('GET /projects', { body: buildPage() });
  await renderSignedInApp(createPhone(server));
  await pressByRole('tab', 'Clients');
  await pressButton(/Baltic Foods/);
  await screen.findByText(CONTACT.name);
});

test('a contact shows both its phone and its email', () => {
  expect(screen.getByText(CONTACT.phone)).toBeOnTheScreen();
  expect(screen.getByText(CONTACT.email)).toBeOnTheScreen();
});

test.each([
  ['Call Alicja Sikora', 'tel:+48600000001'],
  ['Email Alicja Sikora', 'mailto:alicja@example.com'],
])('"%s" opens %s', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await pressButton(label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('a phone number is copied as it was written', async () => {
  fireEvent.press(screen.getByText(CONTACT.name));

  await pressButton('Copy +48 600 000 001');

  expect(setStringAsync).toHaveBeenCalledWith('+48 600 000 001');
});

test('a member deletes a contact after confirming', async () => {
  const expectedLine = 'DELETE /clients/client-1/contacts/contact-1';
  await server.scriptResponse(expectedLine, { status: 204 });
  fireEvent.press(screen.getByText(CONTACT.name));

  await pressButton('Delete contact');
  await pressButton('Delete');

  await waitFor(async () =>
    expect((await server.listRequests()).map(({ line }) => line)).toContain(expectedLine),
  );
});
