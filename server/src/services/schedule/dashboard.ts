import { and, eq, gt, type SQL, sql } from 'drizzle-orm';

import { listClubEntries } from './clubSchedule.js';
import type { AppContext, UserContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { charges } from '../../models/finance.js';
import { individualLessons } from '../../models/lessons.js';
import { memberships } from '../../models/memberships.js';
import { paymentNotices } from '../../models/notices.js';
import { sessions } from '../../models/sessions.js';
import type { Dashboard, DashboardClub, DashboardOverview } from '../../schemas/schedule.js';
import { addDays, getDateInZone } from '../../utils/dates.js';
import { NotFoundError } from '../../utils/errors.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { isChargeOverdue } from '../conditions.js';
import { totalUnpaidMinor } from '../finance/sqlFragments.js';

const UNMARKED_WINDOW_DAYS = 14;

const getClubsQuery = definePreparedQuery((database) =>
  database
    .select({
      id: clubs.id,
      name: clubs.name,
      role: clubCoaches.role,
      published: clubs.published,
      timeZone: clubs.timeZone,
      currency: clubs.currency,
    })
    .from(clubCoaches)
    .innerJoin(clubs, eq(clubs.id, clubCoaches.clubId))
    .where(eq(clubCoaches.userId, sql.placeholder('userId')))
    .orderBy(clubCoaches.createdAt, clubs.id)
    .prepare('list_dashboard_clubs'),
);

function selectNextPlannedDate(table: typeof sessions | typeof individualLessons): SQL {
  return sql`(select min(${table.date}) from ${table}
    where ${and(eq(table.clubId, clubs.id), gt(table.date, sql.placeholder('today')), eq(table.status, 'planned'))})`;
}

const getTotalsQuery = definePreparedQuery((database) =>
  database
    .select({
      pendingApplicationCount: database.$count(
        applications,
        and(eq(applications.clubId, clubs.id), eq(applications.status, 'pending')),
      ),
      pendingPaymentNoticeCount: database.$count(
        paymentNotices,
        and(eq(paymentNotices.clubId, clubs.id), eq(paymentNotices.status, 'pending')),
      ),
      studentCount: sql`(select count(distinct ${memberships.participantId}) from ${memberships}
        where ${and(eq(memberships.clubId, clubs.id), eq(memberships.status, 'active'))})`.mapWith(
        Number,
      ),
      debtMinor: sql`(select ${totalUnpaidMinor} from ${charges}
        where ${and(eq(charges.clubId, clubs.id), isChargeOverdue(sql.placeholder('today')))})`.mapWith(
        Number,
      ),
      nextDate: sql<
        string | null
      >`least(${selectNextPlannedDate(sessions)}, ${selectNextPlannedDate(individualLessons)})`,
    })
    .from(clubs)
    .where(eq(clubs.id, sql.placeholder('clubId')))
    .prepare('get_dashboard_totals'),
);

async function getOverview(context: AppContext, club: DashboardClub): Promise<DashboardOverview> {
  const today = getDateInZone(context.clock.getNow(), club.timeZone);
  const [totals] = await getTotalsQuery(context.database).execute({ clubId: club.id, today });
  if (!totals) throw new NotFoundError('club', club.id);
  const entries = await listClubEntries(context, {
    clubId: club.id,
    plannedStartDate: addDays(today, -UNMARKED_WINDOW_DAYS),
    startDate: today,
    endDate: totals.nextDate ?? today,
  });
  return {
    ...totals,
    club,
    entries: entries.filter(({ date }) => date === today || date === totals.nextDate),
    unmarkedEntries: entries
      .filter(
        (entry) =>
          entry.date < today && (entry.entryType === 'lesson' || entry.counts.studentCount > 0),
      )
      .reverse(),
  };
}

/** Describes `clubId`, or the caller's first club when the caller does not coach that one. */
export async function getDashboard(context: UserContext, clubId?: string): Promise<Dashboard> {
  const coachedClubs = await getClubsQuery(context.database).execute({ userId: context.userId });
  const club = coachedClubs.find(({ id }) => id === clubId) ?? coachedClubs[0];
  return { clubs: coachedClubs, overview: club ? await getOverview(context, club) : null };
}
