import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { ExpoSecureStore } from './expo-secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores an item that a locked phone can read, on this device only', async () => {
  await new ExpoSecureStore().setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('does not report a failed read as a missing item', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(new ExpoSecureStore().getItem('key')).rejects.toThrow('not allowed');
});
