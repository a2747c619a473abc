import { type Placeholder, type SQL, sql } from 'drizzle-orm';

import { clubCoaches } from '../models/clubs.js';
import { guardians } from '../models/participants.js';

/** A subquery: the ids of the participants whose guardian is `userId`. */
export function selectFamilyParticipantIds(userId: string | Placeholder): SQL {
  return sql`(select ${guardians.participantId} from ${guardians}
    where ${guardians.userId} = ${userId})`;
}

/** A subquery: the ids of the clubs that `userId` coaches. */
export function selectCoachedClubIds(userId: string): SQL {
  return sql`(select ${clubCoaches.clubId} from ${clubCoaches}
    where ${clubCoaches.userId} = ${userId})`;
}
