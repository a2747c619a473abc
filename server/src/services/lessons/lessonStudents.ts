import { and, eq, isNotNull, isNull, ne, or, type SQL, sql } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { groups } from '../../models/groups.js';
import { individualLessons, individualPackages } from '../../models/lessons.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import type { LessonStudentList, LessonStudentQuery } from '../../schemas/lessons.js';
import { collateUkrainian, definePreparedQuery } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';
import { packageTotals } from './packageTotals.js';

function sumCounts(count: SQL.Aliased<number>): SQL<number> {
  return sql`coalesce(sum(${count}), 0)`.mapWith(Number);
}

const getStudentsQuery = definePreparedQuery((database) =>
  database
    .select({
      membershipId: memberships.id,
      participantName: participants.name,
      groupName: groups.name,
      scheduledUntil: sql`max(${packageTotals.scheduledUntil})`.mapWith(individualLessons.startsAt),
      counts: {
        heldCount: sumCounts(packageTotals.heldCount),
        missedCount: sumCounts(packageTotals.missedCount),
        plannedCount: sumCounts(packageTotals.plannedCount),
        unscheduledCount: sumCounts(packageTotals.unscheduledCount),
      },
    })
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(individualPackages, eq(individualPackages.membershipId, memberships.id))
    .crossJoinLateral(packageTotals)
    .where(
      and(
        eq(memberships.clubId, sql.placeholder('clubId')),
        ne(memberships.status, 'left'),
        or(
          isNull(memberships.groupId),
          isNotNull(individualPackages.id),
          sql`${sql.placeholder('scope')} = 'all'`,
        ),
      ),
    )
    .groupBy(memberships.id, participants.id, groups.id)
    .orderBy(collateUkrainian(participants.name), memberships.id)
    .prepare('list_lesson_students'),
);

export async function listLessonStudents(
  context: AppContext,
  clubId: string,
  { scope }: LessonStudentQuery,
): Promise<LessonStudentList> {
  const { name, timeZone } = await getClubSettings(context, clubId);
  const items = await getStudentsQuery(context.database).execute({ clubId, scope });
  return { clubName: name, timeZone, items };
}
