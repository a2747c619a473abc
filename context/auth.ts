import { useStore } from 'zustand';

import { tokenStore } from '@/api/tokens';

export function useAreTokensLoaded(): boolean {
  return useStore(tokenStore, (state) => state.isLoaded);
}

/** Returns the signed-in user's id, or undefined while signed out. */
export function useUserId(): string | undefined {
  return useStore(tokenStore, (state) => state.claims?.sub);
}

/** Roles select what the app shows. The server never grants access by them. */
export function useHasRole(role: 'student' | 'parent' | 'coach'): boolean {
  return useStore(tokenStore, (state) => state.claims?.roles.includes(role) ?? false);
}
