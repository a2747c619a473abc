import { and, eq } from 'drizzle-orm';

import type { MembershipAccess } from './memberships.js';
import type { UserContext } from '../config/context.js';
import { applications } from '../models/applications.js';
import { clubCoaches } from '../models/clubs.js';
import { guardians } from '../models/participants.js';
import { ForbiddenError, NotFoundError } from '../utils/errors.js';

/** Admits the club's coaches and the participant's guardians. */
export async function requireApplicationAccess(
  { database, userId }: UserContext,
  applicationId: string,
): Promise<MembershipAccess> {
  const [row] = await database
    .select({ coachRole: clubCoaches.role, guardianUserId: guardians.userId })
    .from(applications)
    .leftJoin(
      clubCoaches,
      and(eq(clubCoaches.clubId, applications.clubId), eq(clubCoaches.userId, userId)),
    )
    .leftJoin(
      guardians,
      and(eq(guardians.participantId, applications.participantId), eq(guardians.userId, userId)),
    )
    .where(eq(applications.id, applicationId));
  if (!row) throw new NotFoundError('application', applicationId);
  if (!row.coachRole && !row.guardianUserId) {
    throw new ForbiddenError(`userId=${userId} has no access to applicationId=${applicationId}`);
  }
  return { isCoach: row.coachRole !== null, isGuardian: row.guardianUserId !== null };
}

export async function requireApplicationGuardian(
  context: UserContext,
  applicationId: string,
): Promise<void> {
  const { isGuardian } = await requireApplicationAccess(context, applicationId);
  if (!isGuardian) {
    throw new ForbiddenError(
      `userId=${context.userId} is not a guardian for applicationId=${applicationId}`,
    );
  }
}
