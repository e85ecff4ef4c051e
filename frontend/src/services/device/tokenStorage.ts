import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../services';

const TOKEN_KEY = 'sessionToken';
const INSTALL_MARKER_KEY = 'installMarker';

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
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },

  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
