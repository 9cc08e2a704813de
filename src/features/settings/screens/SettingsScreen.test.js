import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, pressByRole, renderSignedInApp } from '../../../../test/support/renderApp';

test('choosing a theme also applies it to the system UI', async () => {
  const phone = createPhone(await createFakeServer());
  await renderSignedInApp(phone);
  await openSection('Settings');
  await pressButton(/Theme/);

  await pressByRole('radio', 'Dark');

  expect(phone.services.setSystemColorScheme).toHaveBeenLastCalledWith('dark');
});

test('choosing Polish changes the labels at once and tells the server', async () => {
  const server = await createFakeServer();
  await renderSignedInApp(createPhone(server));
  await openSection('Settings');
  await pressButton(/Language/);

  await pressByRole('radio', 'Polski');

  expect(await screen.findByRole('heading', { name: 'Ustawienia' })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.listRequests()).toContainEqual({
      line: 'PATCH /me',
      query: {},
      body: { locale: 'pl' },
    }),
  );
});
