// STUB: whole scrolling content of My classes > Attendance; no participantId means Everyone; topContent is the participant switcher
export function FamilyAttendanceSection(_props: {
  participantId?: string;
  topContent: React.ReactNode;
}): null {
  return null;
}
