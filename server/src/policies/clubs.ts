import { and, eq, getTableName, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { UserContext } from '../config/context.js';
import { announcements } from '../models/announcements.js';
import { applications } from '../models/applications.js';
import { clubCoaches, clubs } from '../models/clubs.js';
import { charges, payments } from '../models/finance.js';
import { groups, passTypes } from '../models/groups.js';
import { holidays } from '../models/holidays.js';
import { individualLessons, individualPackages } from '../models/lessons.js';
import { memberships } from '../models/memberships.js';
import { paymentNotices } from '../models/notices.js';
import { passes } from '../models/passes.js';
import { progressNotes } from '../models/progressNotes.js';
import { sessions } from '../models/sessions.js';
import { ForbiddenError, NotFoundError } from '../utils/errors.js';
import { definePreparedQuery } from '../utils/queries.js';

type CoachRole = (typeof clubCoaches.$inferSelect)['role'];
type CoachPolicy = (context: UserContext, id: string) => Promise<CoachRole>;

/** Creates a policy that admits the coaches of the club that a row belongs to. */
export function defineCoachPolicy(columns: { id: PgColumn; clubId: PgColumn }): CoachPolicy {
  const tableName = getTableName(columns.id.table);
  const getRoleQuery = definePreparedQuery((database) =>
    database
      .select({ role: clubCoaches.role })
      .from(columns.id.table)
      .leftJoin(
        clubCoaches,
        and(
          eq(clubCoaches.clubId, columns.clubId),
          eq(clubCoaches.userId, sql.placeholder('userId')),
        ),
      )
      .where(eq(columns.id, sql.placeholder('id')))
      .prepare(`get_coach_role_for_${tableName}`),
  );
  return async ({ database, userId }, id) => {
    const [row] = await getRoleQuery(database).execute({ id, userId });
    if (!row) throw new NotFoundError(tableName, id);
    if (!row.role)
      throw new ForbiddenError(`userId=${userId} is not a coach for ${tableName} id=${id}`);
    return row.role;
  };
}

export const requireClubCoach = defineCoachPolicy({ id: clubs.id, clubId: clubs.id });
export const requireGroupCoach = defineCoachPolicy(groups);
export const requirePassTypeCoach = defineCoachPolicy(passTypes);
export const requireApplicationCoach = defineCoachPolicy(applications);
export const requireMembershipCoach = defineCoachPolicy(memberships);
export const requireSessionCoach = defineCoachPolicy(sessions);
export const requireProgressNoteCoach = defineCoachPolicy(progressNotes);
export const requireChargeCoach = defineCoachPolicy(charges);
export const requirePaymentCoach = defineCoachPolicy(payments);
export const requirePassCoach = defineCoachPolicy(passes);
export const requirePackageCoach = defineCoachPolicy(individualPackages);
export const requireLessonCoach = defineCoachPolicy(individualLessons);
export const requireHolidayCoach = defineCoachPolicy(holidays);
export const requireAnnouncementCoach = defineCoachPolicy(announcements);
export const requirePaymentNoticeCoach = defineCoachPolicy(paymentNotices);

export async function requireClubOwner(context: UserContext, clubId: string): Promise<void> {
  const role = await requireClubCoach(context, clubId);
  if (role !== 'owner') {
    throw new ForbiddenError(
      `userId=${context.userId} does not own clubId=${clubId}`,
      'owner_only',
    );
  }
}
