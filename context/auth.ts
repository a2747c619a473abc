import { onlineManager } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { UserRole } from '@/api/generated/api.schemas';
import { revokeLogin } from '@/api/generated/auth';
import { saveTokens, tokenStore } from '@/api/tokens';

export type AuthStage = 'signedOut' | 'onboarding' | 'signedIn';

export function useAreTokensLoaded(): boolean {
  return useStore(tokenStore, (state) => state.isLoaded);
}

/** Returns the signed-in user's id, or undefined while signed out. */
export function useUserId(): string | undefined {
  return useStore(tokenStore, (state) => state.claims?.sub);
}

/** Roles select what the app shows. The server never grants access by them. */
export function useHasRole(role: UserRole): boolean {
  return useStore(tokenStore, (state) => state.claims?.roles.includes(role) ?? false);
}

/** Onboarding ends with the choice of roles, so the token alone decides the stage, offline too. */
export function useAuthStage(): AuthStage {
  return useStore(tokenStore, ({ claims }) => {
    if (!claims) return 'signedOut';
    return claims.roles.length === 0 ? 'onboarding' : 'signedIn';
  });
}

/** After a failure, repeats the request on the next change of connectivity. */
function revokeLoginWithRetry(refreshToken: string): void {
  revokeLogin({ refreshToken }).catch(() => {
    const unsubscribe = onlineManager.subscribe(() => {
      unsubscribe();
      revokeLoginWithRetry(refreshToken);
    });
  });
}

/** Signs out on the device at once, without waiting for the server. */
export async function signOut(): Promise<void> {
  const { tokens } = tokenStore.getState();
  await saveTokens(null);
  if (tokens) revokeLoginWithRetry(tokens.refreshToken);
}
