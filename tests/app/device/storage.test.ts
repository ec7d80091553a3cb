import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { deviceStorage, deviceTokenStore } from '@/lib/device/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    deleteItemAsync: async (key) => void values.delete(key),
    async setItemAsync(key, value) {
      // The pattern that expo-secure-store enforces.
      if (!/^[\w.-]+$/.test(key)) throw new Error(`key (${key}) is invalid`);
      values.set(key, value);
    },
  };
});

it('reads the token that was written', async () => {
  await deviceTokenStore.writeToken('token');

  expect(await deviceTokenStore.readToken()).toBe('token');
});

it('reads null after the token is deleted', async () => {
  await deviceTokenStore.writeToken('token');

  await deviceTokenStore.deleteToken();

  expect(await deviceTokenStore.readToken()).toBeNull();
});

it('ignores a token that the keychain kept through a reinstall', async () => {
  await deviceTokenStore.writeToken('token');

  await AsyncStorage.clear();

  expect(await deviceTokenStore.readToken()).toBeNull();
});

it('keeps the token out of unencrypted storage', async () => {
  await deviceTokenStore.writeToken('token');

  expect(deviceStorage.setItem).not.toHaveBeenCalledWith(expect.anything(), 'token');
});

it('reads no signed-out tokens when the item does not exist', async () => {
  await SecureStore.deleteItemAsync('signed-out-tokens');

  expect(await deviceTokenStore.readSignedOutTokens()).toEqual([]);
});

it('keeps the current token when signed-out tokens are written', async () => {
  await deviceTokenStore.writeToken('token');

  await deviceTokenStore.writeSignedOutTokens(['first']);

  expect(await deviceTokenStore.readToken()).toBe('token');
});

it('reads the signed-out tokens that the keychain kept through a reinstall', async () => {
  await deviceTokenStore.writeSignedOutTokens(['first', 'second']);

  await AsyncStorage.clear();

  expect(await deviceTokenStore.readSignedOutTokens()).toEqual(['first', 'second']);
});

it('reads a token from the keys of a released app', async () => {
  await SecureStore.setItemAsync('session-token', 'released-token');
  await AsyncStorage.setItem('has-signed-in', 'true');

  expect(await deviceTokenStore.readToken()).toBe('released-token');
});

it('reads the item that was stored', async () => {
  await deviceStorage.setItem('query-cache', '{}');

  expect(await deviceStorage.getItem('query-cache')).toBe('{}');
});
