// STUB
/** Returns a function to call when notifications first matter: after applying or publishing. */
export function useNotificationPermissionPrompt(): () => Promise<void> {
  return async () => {};
}
