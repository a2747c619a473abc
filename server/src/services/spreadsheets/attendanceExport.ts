import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { isInMonth } from './monthCondition.js';
import { createDateCell, createTextCell, type ExportSheet, writeWorkbook } from './xlsxWriter.js';
import type { RequestContext } from '../../config/context.js';
import { spreadsheets } from '../../locales/spreadsheets.js';
import { attendance, attendanceMarkEnum, type AttendanceRow } from '../../models/attendance.js';
import { groups } from '../../models/groups.js';
import { individualLessons } from '../../models/lessons.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { sessions } from '../../models/sessions.js';
import type { FileResponse } from '../../schemas/files.js';
import { getTimeInZone } from '../../utils/dates.js';
import { collateUkrainian } from '../../utils/queries.js';
import { isSheetMemberMark, sheetMembers } from '../attendance/sheetMembers.js';
import { getClubSettings } from '../clubSettings.js';
import { getParticipantName } from '../privacy/erasedNames.js';
import { studentNameOrder } from '../students/studentSummary.js';

const MARKS = attendanceMarkEnum.enumValues;
const MAX_SHEET_NAME_LENGTH = 31;

interface ExportScope {
  clubId: string;
  month: string;
  timeZone: string;
}

interface StudentMarks {
  groupId: string;
  name: string;
  marksBySessionId: Record<string, AttendanceRow['mark'] | null>;
}

/** Excel requires unique, short sheet names without certain characters. */
function getSheetName(groupName: string, sheetIndex: number): string {
  const name = groupName.replace(/[\\/?*:[\]\p{Cc}]/gu, ' ').replaceAll("'", '’');
  return `${sheetIndex + 1}. ${name}`.slice(0, MAX_SHEET_NAME_LENGTH).toWellFormed().trim();
}

/** Lists, for each group, the students who are on a sheet of the sessions. */
function listStudentMarks(
  { database }: RequestContext,
  clubId: string,
  sessionIds: string[],
): Promise<StudentMarks[]> {
  return database
    .select({
      groupId: sessions.groupId,
      name: participants.name,
      marksBySessionId: sql<
        StudentMarks['marksBySessionId']
      >`json_object_agg(${sessions.id}, ${attendance.mark})`,
    })
    .from(sessions)
    .crossJoinLateral(sheetMembers)
    .innerJoin(memberships, eq(memberships.id, sheetMembers.membershipId))
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(attendance, isSheetMemberMark)
    .where(and(inArray(sessions.id, sessionIds), eq(memberships.clubId, clubId)))
    .groupBy(sessions.groupId, memberships.id, participants.id)
    .orderBy(...studentNameOrder);
}

async function createGroupSheets(
  context: RequestContext,
  { clubId, month, timeZone }: ExportScope,
): Promise<ExportSheet[]> {
  const { headers, marks, markSymbols } = spreadsheets[context.language];
  const sessionRows = await context.database
    .select({
      id: sessions.id,
      date: sessions.date,
      startsAt: sessions.startsAt,
      groupId: groups.id,
      groupName: groups.name,
    })
    .from(sessions)
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .where(
      and(
        eq(groups.clubId, clubId),
        isInMonth(sessions.date, month),
        ne(sessions.status, 'cancelled'),
      ),
    )
    .orderBy(collateUkrainian(groups.name), sessions.startsAt);
  const sessionIds = sessionRows.map(({ id }) => id);
  const students = await listStudentMarks(context, clubId, sessionIds);
  const studentsByGroupId = groupBy(students, ({ groupId }) => groupId);

  return Object.entries(groupBy(sessionRows, ({ groupId }) => groupId)).map(
    ([groupId, groupSessions], sheetIndex) => ({
      name: getSheetName(groupSessions[0]?.groupName ?? '', sheetIndex),
      columns: [
        { header: headers.name, width: 'wide' },
        ...groupSessions.map(({ date, startsAt }) => ({
          header: `${date.slice(8)}.${date.slice(5, 7)} ${getTimeInZone(startsAt, timeZone)}`,
          width: 'narrow' as const,
        })),
        ...MARKS.map((mark) => ({
          header: `${marks[mark]} (${markSymbols[mark]})`,
          width: 'regular' as const,
        })),
      ],
      rows: (studentsByGroupId[groupId] ?? []).map(({ name, marksBySessionId }) => {
        const studentMarks = groupSessions.map(({ id }) => marksBySessionId[id]);
        return [
          createTextCell(getParticipantName(context.language, name)),
          ...studentMarks.map((mark) => createTextCell(mark && markSymbols[mark])),
          ...MARKS.map((mark) => studentMarks.filter((studentMark) => studentMark === mark).length),
        ];
      }),
    }),
  );
}

async function createLessonSheet(
  { database, language }: RequestContext,
  { clubId, month, timeZone }: ExportScope,
): Promise<ExportSheet> {
  const { headers, lessonStatuses, individualLessons: name } = spreadsheets[language];
  const lessonRows = await database
    .select({ lesson: individualLessons, studentName: participants.name })
    .from(individualLessons)
    .innerJoin(memberships, eq(memberships.id, individualLessons.membershipId))
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .where(and(eq(individualLessons.clubId, clubId), isInMonth(individualLessons.date, month)))
    .orderBy(individualLessons.startsAt);
  return {
    name,
    columns: [
      { header: headers.name, width: 'wide' },
      { header: headers.date, width: 'regular' },
      { header: headers.time, width: 'narrow' },
      { header: headers.status, width: 'regular' },
    ],
    rows: lessonRows.map(({ lesson, studentName }) => [
      createTextCell(getParticipantName(language, studentName)),
      createDateCell(lesson.date),
      getTimeInZone(lesson.startsAt, timeZone),
      lessonStatuses[lesson.status],
    ]),
  };
}

/** A sheet for each group with classes in `month` (`YYYY-MM`), and one for individual lessons. */
export async function exportAttendance(
  context: RequestContext,
  clubId: string,
  month: string,
): Promise<FileResponse> {
  const title = spreadsheets[context.language].titles.attendance;
  const { timeZone } = await getClubSettings(context, clubId);
  const sheets = await createGroupSheets(context, { clubId, month, timeZone });
  const lessonSheet = await createLessonSheet(context, { clubId, month, timeZone });
  if (lessonSheet.rows.length > 0) sheets.push(lessonSheet);
  // A workbook needs at least one sheet.
  if (sheets.length === 0) sheets.push({ ...lessonSheet, name: title });
  return writeWorkbook(`${title} ${month}`, sheets);
}
