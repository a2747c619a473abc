import { applyMarksToSheet, extractSheet } from './attendanceCache';
import type {
  AttendanceSheetList,
  ClubEntry,
  ClubSessionEntry,
  CompactSheet,
  DashboardOverview,
  MarkInput,
} from './generated/api.schemas';

interface DeviceAttendance {
  sheetList: AttendanceSheetList;
  pendingMarks: MarkInput[];
}

/** Dates in the club's time zone. */
interface OverviewDates {
  fetchDate: string;
  today: string;
}

function createSessionEntry({ session, entries }: CompactSheet): ClubSessionEntry {
  return {
    ...session,
    entryType: 'session',
    originalStartsAt: null,
    cancelReason: null,
    counts: {
      studentCount: entries.length,
      reportedAbsenceCount: entries.filter((entry) => entry.absenceReason !== undefined).length,
      presentCount: entries.filter(({ mark }) => mark === 'present').length,
    },
  };
}

/** A session with present or absent marks on the device is held before the server confirms it. */
function applyDeviceMarks(
  entry: ClubEntry,
  { sheetList, pendingMarks }: DeviceAttendance,
): ClubEntry {
  if (entry.entryType === 'lesson' || entry.status === 'cancelled') return entry;
  const hasPendingMarks = pendingMarks.some(({ sessionId }) => sessionId === entry.id);
  const sheet = extractSheet(sheetList, entry.id);
  if (!sheet || (entry.status === 'held' && !hasPendingMarks)) return entry;

  const marks = applyMarksToSheet(sheet, pendingMarks).items.map(({ mark }) => mark);
  const presentCount = marks.filter((mark) => mark === 'present').length;
  if (presentCount === 0 && !marks.includes('absent')) return entry;
  return { ...entry, status: 'held', counts: { ...entry.counts, presentCount } };
}

/**
 * Brings a cached `overview` from `fetchDate` to `today`: adds the prefetched sessions of the days
 * in between, applies the device's marks, and lists the past entries that remain unmarked.
 */
export function mergeDeviceAttendance(
  overview: DashboardOverview,
  deviceAttendance: DeviceAttendance,
  { fetchDate, today }: OverviewDates,
): DashboardOverview {
  const fetchedEntries = [...overview.unmarkedEntries, ...overview.entries];
  const fetchedIds = new Set(fetchedEntries.map(({ id }) => id));
  const missingEntries = deviceAttendance.sheetList.items
    .filter(({ session }) => session.clubId === overview.club.id && !fetchedIds.has(session.id))
    .filter(({ session }) => session.date > fetchDate && session.date <= today)
    .map(createSessionEntry);
  const entries = [...fetchedEntries, ...missingEntries]
    .map((entry) => applyDeviceMarks(entry, deviceAttendance))
    .sort((left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt));

  return {
    ...overview,
    entries: entries.filter(({ date }) => date >= fetchDate),
    unmarkedEntries: entries
      .filter(({ date, status }) => date < today && status === 'planned')
      .filter((entry) => entry.entryType === 'lesson' || entry.counts.studentCount > 0)
      .reverse(),
  };
}
