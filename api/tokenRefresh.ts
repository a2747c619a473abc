import { isAxiosError } from 'axios';

import type { AuthTokens } from '@/adapters/types/tokenStorage';

import { axiosInstance } from './axiosInstance';
import { saveTokens, tokenStore } from './tokens';

let pendingRefresh: Promise<void> | undefined;

/** Returns null when the server rejects `refreshToken`, and throws on any other failure. */
async function requestNewTokens(refreshToken: string): Promise<AuthTokens | null> {
  try {
    const response = await axiosInstance.post<AuthTokens>('/auth/refresh', { refreshToken });
    return response.data;
  } catch (error) {
    if (isAxiosError(error) && error.response?.status === 401) return null;
    throw error;
  }
}

async function rotateTokens(): Promise<void> {
  const { tokens } = tokenStore.getState();
  if (!tokens) return;
  const newTokens = await requestNewTokens(tokens.refreshToken);
  const isSameLogin = tokenStore.getState().tokens === tokens;
  if (isSameLogin) await saveTokens(newTokens);
}

/**
 * Replaces the tokens; parallel callers share one request. A rejected refresh token signs the user
 * out, while a network failure throws and keeps them signed in.
 */
export function refreshTokens(): Promise<void> {
  pendingRefresh ??= rotateTokens().finally(() => {
    pendingRefresh = undefined;
  });
  return pendingRefresh;
}
