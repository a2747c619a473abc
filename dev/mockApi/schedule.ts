import type { HttpHandler } from 'msw';

import type {
  CalendarSubscription,
  ClubSchedule,
  ClubSessionEntry,
  CreatedHoliday,
  CreateSessionInput,
  Dashboard,
  DashboardClub,
  FamilyEntry,
  FamilySchedule,
  Holiday,
  HolidayList,
  Session,
  SessionDetails,
  SessionList,
  UpdateSessionInput,
} from '@/api/generated/api.schemas';
import { DEFAULT_TIME_ZONE, getToday, toInstant } from '@/utils/dates';

import { createHandler } from './handlers';

const today = getToday(DEFAULT_TIME_ZONE);

const DASHBOARD_CLUB: DashboardClub = {
  id: 'club-1',
  name: 'Dnipro Swim School',
  role: 'owner',
  published: true,
  timeZone: DEFAULT_TIME_ZONE,
  currency: 'UAH',
};
const clubs = [
  DASHBOARD_CLUB,
  { ...DASHBOARD_CLUB, id: 'club-2', name: 'Gambit Chess Club', published: false },
];
const counts = { studentCount: 14, reportedAbsenceCount: 1, presentCount: 0 };

export const SAMPLE_SESSION: SessionDetails = {
  id: 'session-1',
  clubId: DASHBOARD_CLUB.id,
  clubName: DASHBOARD_CLUB.name,
  address: 'Khreshchatyk Street, 22, Kyiv',
  timeZone: DEFAULT_TIME_ZONE,
  groupId: 'group-1',
  groupName: 'Seals',
  date: today,
  startsAt: toInstant(today, '17:00', DEFAULT_TIME_ZONE),
  originalStartsAt: null,
  durationMin: 60,
  status: 'planned',
  cancelReason: null,
  isRecurring: true,
  counts,
  familyMembers: [],
};

const CLUB_ENTRY: ClubSessionEntry = { ...SAMPLE_SESSION, entryType: 'session', counts };

export const SAMPLE_FAMILY_ENTRY: FamilyEntry = {
  ...SAMPLE_SESSION,
  entryType: 'session',
  membershipId: 'membership-1',
  participantName: 'Sofia Melnyk',
  mark: null,
  isAbsenceReported: false,
  hasOneVisitLeft: false,
};

export const SAMPLE_FAMILY_SCHEDULE: FamilySchedule = {
  items: [SAMPLE_FAMILY_ENTRY],
  nextEntry: SAMPLE_FAMILY_ENTRY,
  membershipCount: 1,
  pendingApplicationCount: 0,
};

const holiday: Holiday = {
  id: 'holiday-1',
  startDate: '2027-03-22',
  endDate: '2027-03-28',
  groupName: null,
  reason: 'Spring break',
};
const CALENDAR_SUBSCRIPTION: CalendarSubscription = {
  url: 'https://gurtok.example/calendars/token/gurtok.ics',
};

export const scheduleHandlers: HttpHandler[] = [
  createHandler<Dashboard>('get', '/me/dashboard', ({ query }) => ({
    clubs,
    overview: {
      club: clubs.find(({ id }) => id === query.get('clubId')) ?? DASHBOARD_CLUB,
      pendingApplicationCount: 3,
      pendingPaymentNoticeCount: 0,
      studentCount: 118,
      debtMinor: 430_000,
      entries: [CLUB_ENTRY],
      unmarkedEntries: [],
    },
  })),
  createHandler<FamilySchedule>('get', '/me/schedule', () => SAMPLE_FAMILY_SCHEDULE),
  createHandler<ClubSchedule>('get', '/clubs/:id/schedule', () => ({
    clubName: DASHBOARD_CLUB.name,
    timeZone: DEFAULT_TIME_ZONE,
    groups: [{ id: CLUB_ENTRY.groupId, name: CLUB_ENTRY.groupName }],
    items: [CLUB_ENTRY],
  })),
  createHandler<SessionList>('get', '/sessions', () => ({ items: [SAMPLE_SESSION] })),
  createHandler<SessionDetails>('get', '/sessions/:id', () => SAMPLE_SESSION),
  createHandler<Session, CreateSessionInput>('post', '/sessions', ({ body }) => ({
    ...SAMPLE_SESSION,
    ...body,
  })),
  createHandler<Session, UpdateSessionInput>('patch', '/sessions/:id', ({ body }) => ({
    ...SAMPLE_SESSION,
    ...body,
  })),
  createHandler<HolidayList>('get', '/clubs/:id/holidays', () => ({ items: [holiday] })),
  createHandler<CreatedHoliday>('post', '/clubs/:id/holidays', () => ({
    ...holiday,
    cancelledCount: 2,
  })),
  createHandler('delete', '/holidays/:id', () => undefined),
  createHandler<CalendarSubscription>('get', '/me/calendar', () => CALENDAR_SUBSCRIPTION),
  createHandler<CalendarSubscription>('post', '/me/calendar', () => CALENDAR_SUBSCRIPTION),
  createHandler('delete', '/me/calendar', () => undefined),
];
