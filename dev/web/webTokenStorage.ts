import type { AuthTokens, TokenStorage } from '@/adapters/types/tokenStorage';

const STORAGE_KEY = 'auth-tokens';

export const webTokenStorage: TokenStorage = {
  async readTokens() {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as AuthTokens | null;
  },
  async writeTokens(tokens) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
  },
};
