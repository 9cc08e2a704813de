import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

const COLLEAGUE = {
  id: '7c1d3a52-52f1-4b0e-9a53-0d5b8f6c2e11',
  name: 'Łucja Zielińska',
  email: 'lucja@example.com',
  phone: '+48 600 100 200',
  position: 'Illustrator',
  departmentId: null,
  role: 'member',
  timeZone: 'Europe/Warsaw',
  active: true,
};

let server;

beforeEach(async () => {
  server = await createFakeServer();
  await server.scriptResponse('GET /members$', { body: { items: [COLLEAGUE], nextCursor: null } });
  await server.scriptResponse(`GET /members/${COLLEAGUE.id}$`, { body: COLLEAGUE });
  await renderSignedInApp(createPhone(server));
  await openSection('People');
  await screen.findByText(COLLEAGUE.name);
});

test('typing sends one search, for the final text', async () => {
  await server.clearScripts();
  await server.scriptResponse('GET /members$', { body: { items: [], nextCursor: null } });

  for (const text of ['m', 'ma', 'marek ']) {
    fireEvent.changeText(screen.getByLabelText('Name, position or email'), text);
  }
  await screen.findByText('Nothing found');

  const requests = (await server.listRequests()).filter(({ line }) => line === 'GET /members');
  expect(requests.map(({ query }) => query.query).filter(Boolean)).toEqual(['marek']);
});

test('the profile’s Phone action opens the dialler', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await pressButton(/Łucja Zielińska/);

  await pressButton('Phone');

  expect(openUrl).toHaveBeenCalledWith('tel:+48600100200');
});

test('a Member is offered no administration', () => {
  const options = { name: /^(Invite|Administration)$/, includeHiddenElements: true };

  expect(screen.queryByRole('button', options)).toBeNull();
});
