import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand';

import type { AuthTokens, TokenStorage } from '@/adapters/types/tokenStorage';

interface AccessTokenClaims {
  sub: string;
  /** Identifies the sign-in; the same in every token that a refresh yields. */
  sid: string;
  roles: string[];
  exp: number;
}

interface TokenState {
  /** False until the stored tokens have been read. */
  isLoaded: boolean;
  tokens: AuthTokens | null;
  claims: AccessTokenClaims | null;
}

export const tokenStore = createStore<TokenState>(() => ({
  isLoaded: false,
  tokens: null,
  claims: null,
}));

let tokenStorage: TokenStorage | undefined;

function setTokens(tokens: AuthTokens | null): void {
  const claims = tokens && jwtDecode<AccessTokenClaims>(tokens.accessToken);
  tokenStore.setState({ isLoaded: true, tokens, claims });
}

/** Reads the tokens from `storage`, which `saveTokens` writes to from then on. */
export async function loadTokens(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  try {
    setTokens(await storage.readTokens());
  } catch {
    // A keystore failure or a malformed token would otherwise keep the splash screen up.
    setTokens(null);
  }
}

/** Signs in with `tokens`, or signs out with null. */
export async function saveTokens(tokens: AuthTokens | null): Promise<void> {
  const storedTokens = tokens && {
    accessToken: tokens.accessToken,
    refreshToken: tokens.refreshToken,
  };
  setTokens(storedTokens);
  await tokenStorage?.writeTokens(storedTokens);
}
