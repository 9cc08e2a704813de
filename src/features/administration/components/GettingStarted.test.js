import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, renderSignedInApp } from '../../../../test/support/renderApp';

const CLIENT = { id: '5d0c7a1e-3b7e-4f0c-9d55-6a3f2b1c8e90', name: 'Zerno', isArchived: false };

async function renderWithDirectory(buildChanges) {
  const server = await createFakeServer({ role: 'admin' });
  const body = { ...server.directory, ...buildChanges(server.directory) };
  await server.scriptResponse('GET /directory$', { body });
  await renderSignedInApp(createPhone(server));
}

test('a finished step is ticked while the others remain', async () => {
  await renderWithDirectory(({ members }) => ({ members: members.slice(0, 1), clients: [CLIENT] }));

  expect(await screen.findByRole('button', { name: /Add a client/ })).toHaveTextContent(/Done$/);
});

test('an Admin who joins an established team gets no steps', async () => {
  await renderWithDirectory(() => ({ clients: [] }));

  await openSection('Administration');
  await screen.findByText(/\d people/);

  expect(screen.queryByText('Set up your workspace', { includeHiddenElements: true })).toBeNull();
});
