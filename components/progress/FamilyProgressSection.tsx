// STUB: whole scrolling content of My classes > Progress
export function FamilyProgressSection(_props: {
  participantId?: string;
  topContent: React.ReactNode;
}): null {
  return null;
}
