import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../services';

const TOKEN_KEY = 'sessionToken';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';
const INSTALL_MARKER_KEY = 'installMarker';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  async getToken() {
    // The iOS keychain outlives the app, so a token without the marker belongs to an earlier installation.
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await SecureStore.deleteItemAsync(TOKEN_KEY);
      return null;
    }
    return SecureStore.getItemAsync(TOKEN_KEY);
  },

  async setToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },

  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  getUnrevokedTokens: async () => JSON.parse((await SecureStore.getItemAsync(UNREVOKED_TOKENS_KEY)) ?? '[]'),
  setUnrevokedTokens: (tokens) =>
    SecureStore.setItemAsync(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS),
};
