import { and, eq, gte, ne, sql } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { membershipPeriods, memberships } from '../../models/memberships.js';
import { absenceNotices } from '../../models/notices.js';
import { participants } from '../../models/participants.js';
import { sessions } from '../../models/sessions.js';
import type { AbsenceOverview, ReportableSession } from '../../schemas/absenceNotices.js';
import { getDateInZone } from '../../utils/dates.js';
import { NotFoundError } from '../../utils/errors.js';
import { isNoticeForSession, isPeriodOnSheet } from '../conditions.js';

const MAX_SESSION_COUNT = 12;

/** A notice for one session follows it when it is moved. Requires a left join of `sessions`. */
export const ABSENCE_DATE_COLUMNS = {
  startDate: sql<string>`coalesce(${sessions.date}, ${absenceNotices.startDate})`,
  endDate: sql<string>`coalesce(${sessions.date}, ${absenceNotices.endDate})`,
};

/** Lists the member's non-cancelled sessions that have not started, or `sessionId` until its day ends. */
export function listReportableSessions(
  { database, clock }: AppContext,
  { membershipId, today, sessionId }: { membershipId: string; today: string; sessionId?: string },
): Promise<ReportableSession[]> {
  return database
    .selectDistinctOn([sessions.startsAt, sessions.id], {
      id: sessions.id,
      date: sessions.date,
      startsAt: sessions.startsAt,
      noticeId: absenceNotices.id,
    })
    .from(membershipPeriods)
    .innerJoin(sessions, isPeriodOnSheet)
    .leftJoin(
      absenceNotices,
      and(eq(absenceNotices.membershipId, membershipId), isNoticeForSession),
    )
    .where(
      and(
        eq(membershipPeriods.membershipId, membershipId),
        gte(sessions.date, today),
        ne(sessions.status, 'cancelled'),
        sessionId ? eq(sessions.id, sessionId) : gte(sessions.startsAt, clock.getNow()),
      ),
    )
    .orderBy(sessions.startsAt, sessions.id)
    .limit(MAX_SESSION_COUNT);
}

export async function getAbsenceOverview(
  context: AppContext,
  membershipId: string,
  sessionId?: string,
): Promise<AbsenceOverview> {
  const [member] = await context.database
    .select({ participantName: participants.name, clubName: clubs.name, timeZone: clubs.timeZone })
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .where(eq(memberships.id, membershipId));
  if (!member) throw new NotFoundError('membership', membershipId);

  const today = getDateInZone(context.clock.getNow(), member.timeZone);
  const items = await context.database
    .select({
      ...ABSENCE_DATE_COLUMNS,
      id: absenceNotices.id,
      sessionId: absenceNotices.sessionId,
      reason: absenceNotices.reason,
    })
    .from(absenceNotices)
    .leftJoin(sessions, eq(sessions.id, absenceNotices.sessionId))
    .where(
      and(eq(absenceNotices.membershipId, membershipId), gte(ABSENCE_DATE_COLUMNS.endDate, today)),
    )
    .orderBy(ABSENCE_DATE_COLUMNS.startDate);
  return {
    ...member,
    today,
    items,
    sessions: await listReportableSessions(context, { membershipId, today, sessionId }),
  };
}
