import { and, eq, gte, isNull, lte } from 'drizzle-orm';

import { listReportableSessions } from './absenceOverview.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { absenceNotices } from '../../models/notices.js';
import type { AbsenceNotice, CreateAbsenceNoticeInput } from '../../schemas/absenceNotices.js';
import type { DateRange } from '../../schemas/common.js';
import { RuleError } from '../../utils/errors.js';
import { getSingleRow } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';
import { lockMembership, lockSessions } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';

async function resolveSessionDates(
  context: UserContext,
  { membershipId, sessionId }: CreateAbsenceNoticeInput,
  today: string,
): Promise<DateRange> {
  const [session] = await listReportableSessions(context, { membershipId, today, sessionId });
  if (!session) {
    throw new RuleError(
      'absence_session_unavailable',
      `sessionId=${sessionId} is not an upcoming session of membershipId=${membershipId}`,
      { field: 'sessionId' },
    );
  }
  if (session.noticeId) {
    throw new RuleError(
      'absence_already_reported',
      `noticeId=${session.noticeId} covers sessionId=${sessionId}`,
    );
  }
  return { startDate: session.date, endDate: session.date };
}

async function resolveDateRange(
  { database }: UserContext,
  { membershipId, startDate, endDate }: CreateAbsenceNoticeInput,
  today: string,
): Promise<DateRange> {
  if (!startDate || !endDate) {
    throw new RuleError(
      'absence_period_required',
      'Either sessionId or both startDate and endDate are required',
    );
  }
  if (startDate < today) {
    throw new RuleError('absence_in_past', `startDate=${startDate} is before today=${today}`, {
      field: 'startDate',
    });
  }
  const coveringNoticeCount = await database.$count(
    absenceNotices,
    and(
      eq(absenceNotices.membershipId, membershipId),
      isNull(absenceNotices.sessionId),
      lte(absenceNotices.startDate, startDate),
      gte(absenceNotices.endDate, endDate),
    ),
  );
  if (coveringNoticeCount > 0) {
    throw new RuleError(
      'absence_already_reported',
      `A notice covers startDate=${startDate} to endDate=${endDate}`,
    );
  }
  return { startDate, endDate };
}

export function createAbsenceNotice(
  userContext: UserContext,
  input: CreateAbsenceNoticeInput,
): Promise<AbsenceNotice> {
  return runInTransaction(userContext, async (context) => {
    if (input.sessionId) await lockSessions(context, [input.sessionId]);
    const { clubId, status } = await lockMembership(context, input.membershipId);
    if (status === 'left') {
      throw new RuleError(
        'absence_membership_left',
        `membershipId=${input.membershipId} has status=left`,
      );
    }
    const { today } = await getClubSettings(context, clubId);
    const dates = input.sessionId
      ? await resolveSessionDates(context, input, today)
      : await resolveDateRange(context, input, today);
    const notice = getSingleRow(
      await context.database
        .insert(absenceNotices)
        .values({
          ...input,
          ...dates,
          clubId,
          reportedBy: context.userId,
          createdAt: context.clock.getNow(),
        })
        .returning(),
    );
    await publishEvents(context, [{ type: 'absence_reported', absenceNoticeId: notice.id }]);
    return notice;
  });
}

export function withdrawAbsenceNotice(
  userContext: UserContext,
  absenceNoticeId: string,
): Promise<void> {
  return runInTransaction(userContext, async (context) => {
    const isNotice = eq(absenceNotices.id, absenceNoticeId);
    // The row lock makes a concurrent withdrawal find no notice to publish.
    await context.database
      .select({ id: absenceNotices.id })
      .from(absenceNotices)
      .where(isNotice)
      .for('update');
    await publishEvents(context, [{ type: 'absence_withdrawn', absenceNoticeId }]);
    await context.database.delete(absenceNotices).where(isNotice);
  });
}
