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
  /** The tokens of sessions that were signed out on the phone and are not yet revoked. */
  readSignedOutTokens(): Promise<string[]>;
  writeSignedOutTokens(tokens: string[]): Promise<void>;
}

const TOKEN_KEY = 'session-token';
const SIGNED_OUT_TOKENS_KEY = 'signed-out-tokens';
/** The iOS keychain outlives an uninstall and AsyncStorage does not, so a token needs this item. */
const INSTALLATION_KEY = 'has-signed-in';

/** Readable when iOS starts the app on a locked phone, and never restored to another phone. */
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceStorage: KeyValueStorage = AsyncStorage;

export const deviceTokenStore: TokenStore = {
  async readToken() {
    const hasSignedIn = await deviceStorage.getItem(INSTALLATION_KEY);
    return hasSignedIn ? SecureStore.getItemAsync(TOKEN_KEY) : null;
  },

  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS);
    await deviceStorage.setItem(INSTALLATION_KEY, 'true');
  },

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),

  // INSTALLATION_KEY is not checked: these sessions must also be revoked after a reinstall.
  async readSignedOutTokens() {
    const json = await SecureStore.getItemAsync(SIGNED_OUT_TOKENS_KEY);
    return JSON.parse(json ?? '[]') as string[];
  },

  writeSignedOutTokens: (tokens) =>
    SecureStore.setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), WRITE_OPTIONS),
};
