// STUB: shown on the Student page when the student has no guardian account
export function InviteGuardianCard(_props: { membershipId: string }): null {
  return null;
}
