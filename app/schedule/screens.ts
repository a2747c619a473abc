import { AddHolidayScreen } from './AddHolidayScreen';
import { AddSessionScreen } from './AddSessionScreen';
import { CalendarSubscriptionScreen } from './CalendarSubscriptionScreen';
import { CancelSessionScreen } from './CancelSessionScreen';
import { ClubScheduleScreen } from './ClubScheduleScreen';
import { HolidaysScreen } from './HolidaysScreen';
import { MoveSessionScreen } from './MoveSessionScreen';
import { SessionScreen } from './SessionScreen';

export type ScheduleParamList = {
  ClubSchedule: { clubId: string; groupId?: string; date?: string };
  Session: { sessionId: string; membershipId?: string };
  AddSession: { clubId: string; groupId?: string; date: string };
  MoveSession: { sessionId: string };
  CancelSession: { sessionId: string };
  Holidays: { clubId: string };
  AddHoliday: { clubId: string };
  CalendarSubscription: undefined;
};

export const SCHEDULE_SCREENS = {
  ClubSchedule: ClubScheduleScreen,
  Session: SessionScreen,
  AddSession: AddSessionScreen,
  MoveSession: MoveSessionScreen,
  CancelSession: CancelSessionScreen,
  Holidays: HolidaysScreen,
  AddHoliday: AddHolidayScreen,
  CalendarSubscription: CalendarSubscriptionScreen,
};
