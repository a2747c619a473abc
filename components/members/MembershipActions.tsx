// STUB: section of the coach's Student page: status, pause, resume, transfer, leave
export function MembershipActions(_props: { membershipId: string }): null {
  return null;
}
