export type ClubParamList = {
  Club: { clubId: string };
  MyClubs: undefined;
  ClubEditor: { clubId?: string };
  Groups: { clubId: string };
  GroupEditor: { clubId: string; groupId?: string };
  DeleteClub: { clubId: string };
};

// STUB
export const CLUB_SCREENS = {};
