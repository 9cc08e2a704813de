import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer, CREDENTIALS } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

let server;

beforeEach(async () => {
  server = await createFakeServer();
  await renderSignedInApp(createPhone(server));
  await openSection('Settings');
});

async function submitPasswordChange(newPassword) {
  await pressButton('Change password');
  fireEvent.changeText(await screen.findByLabelText('Current password'), CREDENTIALS.password);
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  await pressButton('Save');
}

test('changing the password sends both passwords', async () => {
  await server.scriptResponse('POST /account/password', {});

  await submitPasswordChange('a new password');
  await screen.findByText('Password changed');

  const { body } = (await server.listRequests()).find(({ line }) => line === 'POST /account/password');
  expect(body).toEqual({ currentPassword: CREDENTIALS.password, newPassword: 'a new password' });
});

test('a wrong current password is shown in the form', async () => {
  const error = {
    code: 'wrong_password',
    message: 'Scripted',
    fields: { currentPassword: 'wrong_password' },
  };
  await server.scriptResponse('POST /account/password', { status: 422, body: error });

  await submitPasswordChange('a new password');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
});

test('deleting the account leaves none of its data on the phone', async () => {
  await server.scriptResponse('POST /account/delete', {});
  await pressButton('Delete my account');

  fireEvent.changeText(await screen.findByLabelText('Current password'), CREDENTIALS.password);
  await pressButton('Delete forever');
  await screen.findByText('Your account was deleted');

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(server.url))).toEqual([]);
});
