// STUB: on a family's upcoming class: report an absence, or see and withdraw the notice
export function AbsenceNoticeSection(_props: { membershipId: string; sessionId: string }): null {
  return null;
}
