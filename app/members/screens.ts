export type MemberParamList = {
  AddStudent: { clubId: string; groupId?: string | null };
  FormerStudents: { clubId: string };
  Invitation: { code?: string };
  Guardians: { participantId: string };
  Coaches: { clubId: string };
};

// STUB
export const MEMBER_SCREENS = {};
