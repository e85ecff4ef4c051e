import type { KeyValueStorage, TokenStorage } from '../../src/services/services';

const TOKEN_KEY = 'sessionToken';

/** Keeps the token unencrypted in `storage`, where there is no keychain. */
export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: (token) => storage.setItem(TOKEN_KEY, token),
    removeToken: () => storage.removeItem(TOKEN_KEY),
  };
}
