import { and, eq, isNull, ne, type SQL, sql } from 'drizzle-orm';

import { createStudentSummary, studentNameOrder, studentSummaryColumns } from './studentSummary.js';
import type { AppContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import type { Roster } from '../../schemas/students.js';
import { NotFoundError } from '../../utils/errors.js';
import { collateUkrainian, definePreparedQuery } from '../../utils/queries.js';

type RosterReader = (context: AppContext, id: string) => Promise<Roster>;

interface RosterScope {
  name: 'club' | 'group';
  /** Selects from `clubs` joined with its `groups`. */
  clubCondition: SQL;
  groupCondition?: SQL;
  membershipCondition: SQL;
}

function defineRosterReader(scope: RosterScope): RosterReader {
  const getGroupsQuery = definePreparedQuery((database) =>
    database
      .select({
        clubName: clubs.name,
        currency: clubs.currency,
        group: { id: groups.id, name: groups.name, capacity: groups.capacity },
      })
      .from(clubs)
      .leftJoin(groups, and(eq(groups.clubId, clubs.id), scope.groupCondition))
      .where(scope.clubCondition)
      .orderBy(groups.ageMin, collateUkrainian(groups.name))
      .prepare(`list_${scope.name}_roster_groups`),
  );
  const getStudentsQuery = definePreparedQuery((database) =>
    database
      .select({ ...studentSummaryColumns, groupId: memberships.groupId })
      .from(memberships)
      .innerJoin(participants, eq(participants.id, memberships.participantId))
      .innerJoin(clubs, eq(clubs.id, memberships.clubId))
      .where(and(scope.membershipCondition, ne(memberships.status, 'left')))
      .orderBy(...studentNameOrder)
      .prepare(`list_${scope.name}_roster_students`),
  );

  return async ({ database, clock }, id) => {
    const [groupRows, studentRows] = await Promise.all([
      getGroupsQuery(database).execute({ id }),
      getStudentsQuery(database).execute({ id, now: clock.getNow() }),
    ]);
    const [club] = groupRows;
    if (!club) throw new NotFoundError(scope.name, id);
    return {
      clubName: club.clubName,
      currency: club.currency,
      groups: groupRows.flatMap(({ group }) => group ?? []),
      items: studentRows.map((row) => ({
        groupId: row.groupId,
        status: row.status,
        ...createStudentSummary(row),
      })),
    };
  };
}

const idPlaceholder = sql.placeholder('id');

export const getGroupRoster = defineRosterReader({
  name: 'group',
  clubCondition: eq(groups.id, idPlaceholder),
  membershipCondition: eq(memberships.groupId, idPlaceholder),
});

/** Includes the students of individual lessons, who have no group. */
export const getClubRoster = defineRosterReader({
  name: 'club',
  clubCondition: eq(clubs.id, idPlaceholder),
  groupCondition: and(eq(groups.groupType, 'group'), isNull(groups.archivedAt)),
  membershipCondition: eq(memberships.clubId, idPlaceholder),
});
