export type AttendanceParamList = {
  AttendanceSheet: { sessionId: string };
  Roster: { clubId: string; groupId?: string };
  Student: { membershipId: string };
};

// STUB
export const ATTENDANCE_SCREENS = {};
