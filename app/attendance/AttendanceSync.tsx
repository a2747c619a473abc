// STUB: mounted while signed in
export function AttendanceSync(): null {
  return null;
}
