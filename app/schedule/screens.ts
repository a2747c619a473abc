export type ScheduleParamList = {
  ClubSchedule: { clubId: string; groupId?: string };
  Session: { sessionId: string; membershipId?: string };
  CalendarSubscription: undefined;
};

// STUB
export const SCHEDULE_SCREENS = {};
