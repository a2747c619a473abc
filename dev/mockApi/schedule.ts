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

const swimSchool: DashboardClub = {
  id: 'club-1',
  name: 'Dnipro Swim School',
  role: 'owner',
  published: true,
  timeZone: DEFAULT_TIME_ZONE,
  currency: 'UAH',
};
const clubs = [
  swimSchool,
  { ...swimSchool, id: 'club-2', name: 'Gambit Chess Club', published: false },
];
const counts = { studentCount: 14, reportedAbsenceCount: 1, presentCount: 0 };

export const sampleSession: SessionDetails = {
  id: 'session-1',
  clubId: swimSchool.id,
  clubName: swimSchool.name,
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

const clubEntry: ClubSessionEntry = { ...sampleSession, entryType: 'session', counts };

export const sampleFamilyEntry: FamilyEntry = {
  ...sampleSession,
  entryType: 'session',
  membershipId: 'membership-1',
  participantName: 'Sofia Melnyk',
  mark: null,
  isAbsenceReported: false,
  hasOneVisitLeft: false,
};

export const sampleFamilySchedule: FamilySchedule = {
  items: [sampleFamilyEntry],
  nextEntry: sampleFamilyEntry,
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
const subscription: CalendarSubscription = {
  url: 'https://gurtok.example/calendars/token/gurtok.ics',
};

export const scheduleHandlers: HttpHandler[] = [
  createHandler<Dashboard>('get', '/me/dashboard', ({ query }) => ({
    clubs,
    overview: {
      club: clubs.find(({ id }) => id === query.get('clubId')) ?? swimSchool,
      pendingApplicationCount: 3,
      pendingPaymentNoticeCount: 0,
      studentCount: 118,
      debtMinor: 430_000,
      entries: [clubEntry],
      unmarkedEntries: [],
    },
  })),
  createHandler<FamilySchedule>('get', '/me/schedule', () => sampleFamilySchedule),
  createHandler<ClubSchedule>('get', '/clubs/:id/schedule', () => ({
    clubName: swimSchool.name,
    timeZone: DEFAULT_TIME_ZONE,
    groups: [{ id: clubEntry.groupId, name: clubEntry.groupName }],
    items: [clubEntry],
  })),
  createHandler<SessionList>('get', '/sessions', () => ({ items: [sampleSession] })),
  createHandler<SessionDetails>('get', '/sessions/:id', () => sampleSession),
  createHandler<Session, CreateSessionInput>('post', '/sessions', ({ body }) => ({
    ...sampleSession,
    ...body,
  })),
  createHandler<Session, UpdateSessionInput>('patch', '/sessions/:id', ({ body }) => ({
    ...sampleSession,
    ...body,
  })),
  createHandler<HolidayList>('get', '/clubs/:id/holidays', () => ({ items: [holiday] })),
  createHandler<CreatedHoliday>('post', '/clubs/:id/holidays', () => ({
    ...holiday,
    cancelledCount: 2,
  })),
  createHandler('delete', '/holidays/:id', () => undefined),
  createHandler<CalendarSubscription>('get', '/me/calendar', () => subscription),
  createHandler<CalendarSubscription>('post', '/me/calendar', () => subscription),
  createHandler('delete', '/me/calendar', () => undefined),
];
