import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes tokens that are readable while the phone is locked', async () => {
  await tokenStorage.writeTokens('value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('does not report a keychain error as missing tokens', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(tokenStorage.readTokens()).rejects.toThrow('not allowed');
});
