import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('a secret is readable on a locked phone, and stays out of backups', async () => {
  await secureStorage.setItem('refreshToken', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('getItem reads the secret of its key', async () => {
  SecureStore.getItemAsync.mockImplementation(async (key) => ({ refreshToken: 'secret' })[key]);

  expect(await secureStorage.getItem('refreshToken')).toBe('secret');
});

test('removeItem deletes the secret of its key', async () => {
  await secureStorage.removeItem('refreshToken');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('refreshToken', expect.any(Object));
});
