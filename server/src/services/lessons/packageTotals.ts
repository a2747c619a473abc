import { eq, ne, type SQL, sql } from 'drizzle-orm';

import { individualLessons, individualPackages } from '../../models/lessons.js';
import { queryBuilder } from '../../utils/queryBuilder.js';

function countLessons(condition: SQL): SQL<number> {
  return sql`(count(*) filter (where ${condition}))::integer`;
}

const isPlanned = eq(individualLessons.status, 'planned');
const usedCount = countLessons(ne(individualLessons.status, 'cancelled'));

/** A lateral subquery: one row of totals over the lessons of the `individualPackages` row. */
export const packageTotals = queryBuilder
  .select({
    heldCount: countLessons(eq(individualLessons.status, 'held')).as('held_count'),
    missedCount: countLessons(eq(individualLessons.status, 'missed')).as('missed_count'),
    plannedCount: countLessons(isPlanned).as('planned_count'),
    unscheduledCount: sql<number>`case when ${individualPackages.cancelledAt} is null
      then ${individualPackages.lessonCount} - ${usedCount} else 0 end`.as('unscheduled_count'),
    scheduledUntil: sql`max(${individualLessons.startsAt}) filter (where ${isPlanned})`.as(
      'scheduled_until',
    ),
  })
  .from(individualLessons)
  .where(eq(individualLessons.packageId, individualPackages.id))
  .as('package_totals');
