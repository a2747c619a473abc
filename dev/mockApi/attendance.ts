import type { HttpHandler } from 'msw';

import type {
  AttendanceHistory,
  AttendanceSheet,
  AttendanceSheetList,
  AttendanceTotals,
  CreateProgressNoteInput,
  MarkResults,
  ProgressNote,
  ProgressNotePage,
  RecordAttendanceInput,
  Roster,
  SheetSession,
  StudentProfile,
  StudentSummary,
  UpdateProgressNoteInput,
} from '@/api/generated/api.schemas';

import { createHandler } from './handlers';

export const SHEET_SESSION: SheetSession = {
  id: 'session-juniors',
  clubId: 'club-rytm',
  clubName: 'Rytm Dance Studio',
  groupId: 'group-juniors',
  groupName: 'Juniors',
  date: '2025-01-13',
  startsAt: '2025-01-13T15:00:00.000Z',
  durationMin: 60,
  status: 'planned',
  timeZone: 'Europe/Kyiv',
  currency: 'UAH',
};

const { clubName, groupId, groupName, timeZone, currency } = SHEET_SESSION;

export function createStudentSummary(
  membershipId: string,
  participantName: string,
  values: Partial<StudentSummary> = {},
): StudentSummary {
  return {
    membershipId,
    participantName,
    joinDate: '2024-09-01',
    hasSignedRules: true,
    debtMinor: 0,
    paidMonth: null,
    visitsLeft: null,
    passValidTo: null,
    warnings: [],
    ...values,
  };
}

const ANNA = createStudentSummary('membership-anna', 'Anna Bondar', {
  visitsLeft: 5,
  passValidTo: '2025-01-31',
});
const DANYLO = createStudentSummary('membership-danylo', 'Danylo Hrytsenko', {
  debtMinor: 70_000,
  hasSignedRules: false,
});
const IVANNA = createStudentSummary('membership-ivanna', 'Ivanna Kravets', {
  visitsLeft: 1,
  passValidTo: '2025-01-31',
  warnings: ['consecutive_absences', 'pass_visits_low'],
});
const MAKSYM = createStudentSummary('membership-maksym', 'Maksym Lysenko');
const STUDENTS = [ANNA, DANYLO, IVANNA, MAKSYM];

export const ATTENDANCE_SHEET: AttendanceSheet = {
  session: SHEET_SESSION,
  items: [{ ...ANNA, mark: 'present' }, DANYLO, IVANNA, { ...MAKSYM, absenceReason: 'Flu' }],
};

const SHEET_LIST: AttendanceSheetList = {
  students: STUDENTS,
  items: [
    {
      session: SHEET_SESSION,
      entries: ATTENDANCE_SHEET.items.map(({ mark, absenceReason }, studentIndex) => ({
        studentIndex,
        mark,
        absenceReason,
      })),
    },
  ],
};

export function createRoster(students: StudentSummary[]): Roster {
  return {
    clubName,
    currency,
    groups: [{ id: groupId, name: groupName, capacity: 16 }],
    items: students.map((student) => ({ ...student, groupId, status: 'active' })),
  };
}

const TOTALS: AttendanceTotals = { presentCount: 3, absentCount: 1, excusedCount: 0, rate: 0.75 };

const STUDENT_PROFILE: StudentProfile = {
  ...ANNA,
  groupId,
  groupName,
  currency,
  timeZone,
  status: 'active',
  age: 10,
  hasGuardianAccount: true,
  contacts: [
    {
      contactType: 'guardian',
      name: 'Oksana Bondar',
      phone: '+380671234567',
      email: 'oksana@example.com',
    },
  ],
  signature: { rulesVersion: 1, createdAt: '2024-08-30T16:00:00.000Z' },
  attendanceTotals: TOTALS,
};

function createHistory({ query }: { query: URLSearchParams }): AttendanceHistory {
  const month = query.get('startDate')?.slice(0, 7);
  const { membershipId, participantName } = ANNA;
  const items = (['present', 'absent', 'present', 'present'] as const).map((mark, index) => {
    const date = `${month}-0${4 - index}`;
    const startsAt = `${date}T15:00:00.000Z`;
    return {
      id: `session-${date}`,
      membershipId,
      participantName,
      clubName,
      groupName,
      date,
      startsAt,
      timeZone,
      mark,
    };
  });
  return { items, totals: TOTALS };
}

const PROGRESS_NOTE: ProgressNote = {
  id: 'note-pirouette',
  membershipId: ANNA.membershipId,
  participantName: ANNA.participantName,
  clubName,
  authorId: 'user-olena',
  authorName: 'Olena Koval',
  text: 'Landed a double pirouette.',
  createdAt: '2025-01-10T17:00:00.000Z',
  editedAt: null,
};

const NOTE_PAGE: ProgressNotePage = { items: [PROGRESS_NOTE], nextCursor: null };

export const attendanceHandlers: HttpHandler[] = [
  createHandler<MarkResults, RecordAttendanceInput>('put', '/attendance', ({ body }) => ({
    results: body.marks.map(({ sessionId, membershipId }) => ({
      sessionId,
      membershipId,
      status: 'applied',
    })),
  })),
  createHandler('get', '/attendance/sheets', () => SHEET_LIST),
  createHandler('get', '/sessions/:id/attendance', () => ATTENDANCE_SHEET),
  createHandler('get', '/memberships/:id/attendance', createHistory),
  createHandler('get', '/me/attendance', createHistory),
  createHandler('get', '/groups/:id/roster', () => createRoster(STUDENTS)),
  createHandler('get', '/clubs/:id/roster', () => createRoster(STUDENTS)),
  createHandler('get', '/memberships/:id/profile', () => STUDENT_PROFILE),
  createHandler('get', '/memberships/:id/progress-notes', () => NOTE_PAGE),
  createHandler('get', '/me/progress-notes', () => NOTE_PAGE),
  createHandler<ProgressNote, CreateProgressNoteInput>('post', '/progress-notes', ({ body }) => ({
    ...PROGRESS_NOTE,
    ...body,
  })),
  createHandler<ProgressNote, UpdateProgressNoteInput>(
    'patch',
    '/progress-notes/:id',
    ({ body }) => ({ ...PROGRESS_NOTE, ...body }),
  ),
  createHandler('delete', '/progress-notes/:id', () => undefined),
];
