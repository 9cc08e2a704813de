import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('a secret is readable on a locked phone, and stays out of backups', async () => {
  await secureStorage.setItem('refreshToken', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
