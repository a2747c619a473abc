import { mergeDeviceAttendance } from '@/api/dashboardCache';

const FETCH_DATE = '2027-03-10';

function createSession(date, clubId = 'club-1') {
  return { id: date, clubId, date, startsAt: `${date}T15:00:00Z`, status: 'planned' };
}

/** The overview has the sessions of 10 and 11 March. The sheets also have those of 12 and 13 March. */
function mergeOverview({ today, pendingMarks = [], sheetClubId = 'club-1' }) {
  const dates = [FETCH_DATE, '2027-03-11', '2027-03-12', '2027-03-13'];
  const entries = dates.slice(0, 2).map((date) => ({
    ...createSession(date),
    entryType: 'session',
    counts: { studentCount: 1, presentCount: 0 },
  }));
  const sheetList = {
    students: [{ membershipId: 'membership-anna' }],
    items: dates.map((date) => ({
      session: createSession(date, sheetClubId),
      entries: [{ studentIndex: 0 }],
    })),
  };
  return mergeDeviceAttendance(
    { club: { id: 'club-1' }, entries, unmarkedEntries: [] },
    { sheetList, pendingMarks },
    { fetchDate: FETCH_DATE, today },
  );
}

function listDates(entries) {
  return entries.map(({ date }) => date);
}

it('adds no session on the date of the fetch', () => {
  const { entries } = mergeOverview({ today: FETCH_DATE });

  expect(listDates(entries)).toEqual(['2027-03-10', '2027-03-11']);
});

it("adds today's prefetched session to an older overview", () => {
  const { entries } = mergeOverview({ today: '2027-03-12' });

  expect(entries.at(-1)).toMatchObject({ date: '2027-03-12', counts: { studentCount: 1 } });
});

it("ignores another club's sheets", () => {
  const { entries } = mergeOverview({ today: '2027-03-12', sheetClubId: 'club-2' });

  expect(listDates(entries)).toEqual(['2027-03-10', '2027-03-11']);
});

it('lists the sessions of the elapsed days as unmarked, latest first', () => {
  const { unmarkedEntries } = mergeOverview({ today: '2027-03-12' });

  expect(listDates(unmarkedEntries)).toEqual(['2027-03-11', '2027-03-10']);
});

it.each([
  ['present', 'held', 1],
  ['absent', 'held', 0],
  ['excused', 'planned', 0],
])('with a pending %s mark the session is %s', (mark, status, presentCount) => {
  const pendingMarks = [{ sessionId: FETCH_DATE, membershipId: 'membership-anna', mark }];

  const { entries } = mergeOverview({ today: FETCH_DATE, pendingMarks });

  expect(entries[0]).toMatchObject({ status, counts: { presentCount } });
});
