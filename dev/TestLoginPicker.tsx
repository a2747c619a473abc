// STUB
export function TestLoginPicker(): null {
  return null;
}
