import { eq, getTableColumns, sql } from 'drizzle-orm';

import { calculateCompletion, SETUP_STATUS_COLUMNS } from './completion.js';
import type { RequestContext } from '../../config/context.js';
import { clubCoaches, clubPhotos, clubRules, clubs } from '../../models/clubs.js';
import { charges, payments } from '../../models/finance.js';
import { type MembershipRow, memberships } from '../../models/memberships.js';
import { guardians } from '../../models/participants.js';
import { users } from '../../models/users.js';
import type { Club } from '../../schemas/clubs.js';
import { NotFoundError } from '../../utils/errors.js';
import { aggregateJsonRows } from '../../utils/jsonQueries.js';
import { getPhotoUrl, getPhotoUrls } from '../../utils/photoUrls.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { isCurrentRulesVersion } from '../conditions.js';
import { listActiveGroupDetails } from '../groups/groupQueries.js';

type CoachRow = Omit<Club['coaches'][number], 'photoUrl'> & { photoId: string | null };

const coachArray = aggregateJsonRows<CoachRow>(
  {
    userId: users.id,
    displayName: users.displayName,
    photoId: users.photoId,
    role: clubCoaches.role,
  },
  [clubCoaches.role, clubCoaches.createdAt, users.id],
);

const getClubQuery = definePreparedQuery((database) =>
  database
    .select({
      club: { ...getTableColumns(clubs), rulesText: clubRules.text },
      setupStatus: SETUP_STATUS_COLUMNS,
      coaches: sql<CoachRow[]>`(select ${coachArray} from ${clubCoaches}
        join ${users} on ${users.id} = ${clubCoaches.userId}
        where ${clubCoaches.clubId} = ${clubs.id})`,
      photoIds: sql<string[]>`array(select ${clubPhotos.id}::text from ${clubPhotos}
        where ${clubPhotos.clubId} = ${clubs.id} order by ${clubPhotos.sortIndex})`,
      membershipStatuses: sql<MembershipRow['status'][]>`array(
        select ${memberships.status}::text from ${guardians}
        join ${memberships} on ${memberships.participantId} = ${guardians.participantId}
        where ${guardians.userId} = ${sql.placeholder('userId')}
          and ${memberships.clubId} = ${clubs.id})`,
      isCurrencyFixed: sql<boolean>`
        exists (select from ${charges} where ${charges.clubId} = ${clubs.id})
        or exists (select from ${payments} where ${payments.clubId} = ${clubs.id})`,
    })
    .from(clubs)
    .innerJoin(clubRules, isCurrentRulesVersion)
    .where(eq(clubs.id, sql.placeholder('clubId')))
    .prepare('get_club_details'),
);

/** Returns the fields of a club that the caller may read. */
export async function getClub(context: RequestContext, clubId: string): Promise<Club> {
  const { database, environment, userId = null } = context;
  const [row] = await getClubQuery(database).execute({ clubId, userId });
  if (!row) throw new NotFoundError('club', clubId);

  const { club, coaches, membershipStatuses } = row;
  const coachRole = coaches.find((coach) => coach.userId === userId)?.role ?? null;
  if (!club.published && !coachRole && membershipStatuses.length === 0) {
    throw new NotFoundError('club', clubId);
  }
  const isCurrentMember = membershipStatuses.some((status) => status !== 'left');
  const photos = row.photoIds.map((photoId) => getPhotoUrls(environment, photoId));

  return {
    ...club,
    coachRole,
    photos,
    photoUrls: photos.map((photo) => photo.url),
    coaches: coaches.map(({ photoId, ...coach }) => ({
      ...coach,
      photoUrl: photoId && getPhotoUrl(environment, photoId, 'thumbnail'),
    })),
    groups: await listActiveGroupDetails(context, clubId),
    paymentDetails: coachRole || isCurrentMember ? club.paymentDetails : undefined,
    ...(coachRole && {
      completion: calculateCompletion(row.setupStatus),
      isCurrencyFixed: row.isCurrencyFixed,
    }),
  };
}
