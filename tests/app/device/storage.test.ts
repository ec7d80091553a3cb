import AsyncStorage from '@react-native-async-storage/async-storage';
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

it('reads the item that was stored', async () => {
  await deviceStorage.setItem('query-cache', '{}');

  expect(await deviceStorage.getItem('query-cache')).toBe('{}');
});
