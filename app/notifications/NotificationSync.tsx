// STUB: mounted while signed in
export function NotificationSync(): null {
  return null;
}
