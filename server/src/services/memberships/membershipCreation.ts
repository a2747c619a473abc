import type { AppContext } from '../../config/context.js';
import { membershipPeriods, type MembershipRow, memberships } from '../../models/memberships.js';

export type NewMembership = Omit<typeof memberships.$inferInsert, 'status' | 'createdAt'>;

/** Inserts active memberships with their first periods. The caller has checked capacity. */
export async function insertMemberships(
  { database, clock }: AppContext,
  newMemberships: NewMembership[],
): Promise<MembershipRow[]> {
  const createdAt = clock.getNow();
  const membershipRows = await database
    .insert(memberships)
    .values(newMemberships.map((membership) => ({ ...membership, createdAt })))
    .returning();
  await database
    .insert(membershipPeriods)
    .values(
      membershipRows.map(({ id, groupId, status, joinDate }) => ({
        membershipId: id,
        groupId,
        status,
        startDate: joinDate,
      })),
    );
  return membershipRows;
}
