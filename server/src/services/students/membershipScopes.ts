import { eq, sql } from 'drizzle-orm';

import { memberships } from '../../models/memberships.js';
import { guardians } from '../../models/participants.js';

/** The `memberships` row is that of the placeholder `membershipId`. */
export const isRequestedMembership = eq(memberships.id, sql.placeholder('membershipId'));

/**
 * The `memberships` row belongs to the family of the placeholder `userId`, and to the placeholder
 * `participantId` unless that is null.
 */
export const isFamilyMembership = sql`${memberships.participantId} in (
  select ${guardians.participantId} from ${guardians}
  where ${guardians.userId} = ${sql.placeholder('userId')}
    and ${guardians.participantId} = coalesce(${sql.placeholder('participantId')}, ${guardians.participantId})
)`;
