import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { AuthTokens, TokenStorage } from './types/tokenStorage';

const STORAGE_KEY = 'auth-tokens';
/** The iOS keychain survives an uninstall. This AsyncStorage entry does not. */
const INSTALLATION_MARKER_KEY = 'has-auth-tokens';

// The background task reads the tokens while the phone is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async readTokens() {
    if (!(await AsyncStorage.getItem(INSTALLATION_MARKER_KEY))) return null;
    const json = await SecureStore.getItemAsync(STORAGE_KEY, STORE_OPTIONS);
    return json ? (JSON.parse(json) as AuthTokens) : null;
  },
  async writeTokens(tokens) {
    if (tokens) {
      await SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORE_OPTIONS);
      await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    } else {
      await SecureStore.deleteItemAsync(STORAGE_KEY, STORE_OPTIONS);
      await AsyncStorage.removeItem(INSTALLATION_MARKER_KEY);
    }
  },
};
