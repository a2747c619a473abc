import * as SecureStore from 'expo-secure-store';

import type { AuthTokens, TokenStorage } from './types/tokenStorage';

const STORAGE_KEY = 'auth-tokens';

// The background task reads the tokens while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async readTokens() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, STORE_OPTIONS);
    return json ? (JSON.parse(json) as AuthTokens) : null;
  },
  writeTokens(tokens) {
    return tokens
      ? SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORE_OPTIONS)
      : SecureStore.deleteItemAsync(STORAGE_KEY, STORE_OPTIONS);
  },
};
