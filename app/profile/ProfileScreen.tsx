// STUB
export function ProfileScreen(): null {
  return null;
}
