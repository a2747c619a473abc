import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import { calculateCompletion, SETUP_STATUS_COLUMNS } from './completion.js';
import type { UserContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { clubCoaches, clubPhotos, clubRules, clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import type { MyClubList } from '../../schemas/clubs.js';
import { getPhotoUrl } from '../../utils/photoUrls.js';
import { collateUkrainian, definePreparedQuery } from '../../utils/queries.js';
import { isCurrentRulesVersion } from '../conditions.js';

const getMyClubsQuery = definePreparedQuery((database) =>
  database
    .select({
      ...getTableColumns(clubs),
      coachRole: clubCoaches.role,
      setupStatus: SETUP_STATUS_COLUMNS,
      coverPhotoId: sql<string | null>`(select ${clubPhotos.id} from ${clubPhotos}
        where ${clubPhotos.clubId} = ${clubs.id} order by ${clubPhotos.sortIndex} limit 1)`,
      groupCount: database.$count(
        groups,
        and(eq(groups.clubId, clubs.id), eq(groups.groupType, 'group'), isNull(groups.archivedAt)),
      ),
      activeMemberCount: database.$count(
        memberships,
        and(eq(memberships.clubId, clubs.id), eq(memberships.status, 'active')),
      ),
      pendingApplicationCount: database.$count(
        applications,
        and(eq(applications.clubId, clubs.id), eq(applications.status, 'pending')),
      ),
    })
    .from(clubCoaches)
    .innerJoin(clubs, eq(clubs.id, clubCoaches.clubId))
    .innerJoin(clubRules, isCurrentRulesVersion)
    .where(eq(clubCoaches.userId, sql.placeholder('userId')))
    .orderBy(collateUkrainian(clubs.name), clubs.id)
    .prepare('list_my_clubs'),
);

export async function listMyClubs(context: UserContext): Promise<MyClubList> {
  const rows = await getMyClubsQuery(context.database).execute({ userId: context.userId });
  return {
    items: rows.map(({ setupStatus, coverPhotoId, ...club }) => ({
      ...club,
      coverUrl: coverPhotoId && getPhotoUrl(context.environment, coverPhotoId, 'thumbnail'),
      completion: calculateCompletion(setupStatus),
    })),
  };
}
