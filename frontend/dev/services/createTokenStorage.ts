import type { KeyValueStorage, TokenStorage } from '../../src/services/services';

const TOKEN_KEY = 'sessionToken';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

/** Keeps the token unencrypted in `storage`, where there is no keychain. */
export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: (token) => storage.setItem(TOKEN_KEY, token),
    removeToken: () => storage.removeItem(TOKEN_KEY),
    getUnrevokedTokens: async () => JSON.parse((await storage.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]'),
    setUnrevokedTokens: (tokens) =>
      tokens.length > 0
        ? storage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens))
        : storage.removeItem(UNREVOKED_TOKENS_KEY),
  };
}
