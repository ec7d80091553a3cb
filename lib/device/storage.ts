import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const TOKEN_KEY = 'session-token';
/** The iOS keychain outlives an uninstall and AsyncStorage does not, so a token needs this item. */
const INSTALLATION_KEY = 'has-signed-in';

export const deviceStorage: KeyValueStorage = AsyncStorage;

export const deviceTokenStore: TokenStore = {
  async readToken() {
    const hasSignedIn = await deviceStorage.getItem(INSTALLATION_KEY);
    return hasSignedIn ? SecureStore.getItemAsync(TOKEN_KEY) : null;
  },

  async writeToken(token) {
    // Readable when iOS starts the app on a locked phone, and never restored to another phone.
    const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await SecureStore.setItemAsync(TOKEN_KEY, token, { keychainAccessible });
    await deviceStorage.setItem(INSTALLATION_KEY, 'true');
  },

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
