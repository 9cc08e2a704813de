import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer, CREDENTIALS } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { pressButton, renderApp } from '../../../../test/support/renderApp';

async function submitCredentials(password = CREDENTIALS.password) {
  fireEvent.changeText(await screen.findByLabelText('Email'), CREDENTIALS.email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

test('a wrong password shows an error and stays on Sign-in', async () => {
  renderApp(createPhone(await createFakeServer()));

  await submitCredentials('incorrect');

  expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.email);
});

test('an account with two workspaces picks one', async () => {
  renderApp(createPhone(await createFakeServer({ workspaceCount: 2 })));
  await submitCredentials();

  await pressButton(/Wisła Architekci/);

  expect(await screen.findByRole('heading', { name: 'My Day' })).toBeOnTheScreen();
});

test('an account without a workspace is told where one is created', async () => {
  renderApp(createPhone(await createFakeServer({ workspaceCount: 0 })));

  await submitCredentials();

  expect(await screen.findByText(/A company space is created on the web/)).toBeOnTheScreen();
});

test('sign-in goes to the changed server address', async () => {
  const server = await createFakeServer();
  renderApp(createPhone(server, { defaultServerUrl: '' }));
  await pressButton('Change server');
  fireEvent.changeText(await screen.findByLabelText('Server address'), server.url);
  await pressButton('Save');
  await screen.findByText(server.url);

  await submitCredentials();

  expect(await screen.findByRole('heading', { name: 'My Day' })).toBeOnTheScreen();
});
