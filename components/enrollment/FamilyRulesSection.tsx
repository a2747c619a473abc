// STUB: whole scrolling content of My classes > Rules
export function FamilyRulesSection(_props: {
  participantId?: string;
  topContent: React.ReactNode;
}): null {
  return null;
}
