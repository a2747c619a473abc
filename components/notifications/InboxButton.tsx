// STUB: the bell; every tab's Header has it in actions
export function InboxButton(): null {
  return null;
}
