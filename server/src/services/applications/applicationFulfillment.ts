import { and, eq, isNull, ne, or, sql } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { groups } from '../../models/groups.js';
import { type MembershipRow, memberships } from '../../models/memberships.js';
import { publishEvents } from '../notifications/publishEvents.js';

/**
 * Marks as accepted the participant's pending applications to classes that they now belong to,
 * whether by acceptance, transfer or claim, so that a member never stays on the waitlist.
 */
export async function acceptFulfilledApplications(
  context: AppContext,
  { clubId, participantId }: Pick<MembershipRow, 'clubId' | 'participantId'>,
): Promise<void> {
  const isGroupOfMembership = or(
    eq(groups.id, memberships.groupId),
    and(eq(groups.groupType, 'individual'), isNull(memberships.groupId)),
  );
  const acceptedRows = await context.database
    .update(applications)
    .set({
      status: 'accepted',
      membershipId: sql`${memberships.id}`,
      decidedAt: context.clock.getNow(),
    })
    .from(memberships)
    .innerJoin(groups, and(eq(groups.clubId, memberships.clubId), isGroupOfMembership))
    .where(
      and(
        eq(memberships.clubId, clubId),
        eq(memberships.participantId, participantId),
        ne(memberships.status, 'left'),
        eq(applications.participantId, participantId),
        eq(applications.groupId, groups.id),
        eq(applications.status, 'pending'),
      ),
    )
    .returning({ applicationId: applications.id });
  await publishEvents(
    context,
    acceptedRows.map(({ applicationId }) => ({ type: 'application_accepted', applicationId })),
  );
}
