import { assertNotMember, getMembershipGroupId } from './admission.js';
import { assertCapacity } from './capacity.js';
import type { AppContext, UserContext } from '../../config/context.js';
import type { GroupRow } from '../../models/groups.js';
import { membershipPeriods, type MembershipRow, memberships } from '../../models/memberships.js';
import { getSingleRow } from '../../utils/queries.js';
import { acceptFulfilledApplications } from '../applications/applicationFulfillment.js';
import { addProratedCharge } from '../finance/proration.js';

type NewMembership = Omit<typeof memberships.$inferInsert, 'status' | 'createdAt'>;

/** Inserts active memberships with their first periods. The caller has checked capacity. */
export async function insertMemberships(
  { database, clock }: AppContext,
  newMemberships: NewMembership[],
): Promise<MembershipRow[]> {
  if (newMemberships.length === 0) return [];
  const createdAt = clock.getNow();
  const membershipRows = await database
    .insert(memberships)
    .values(newMemberships.map((membership) => ({ ...membership, createdAt })))
    .returning();
  await database.insert(membershipPeriods).values(
    membershipRows.map(({ id, groupId, status, joinDate }) => ({
      membershipId: id,
      groupId,
      status,
      startDate: joinDate,
    })),
  );
  return membershipRows;
}

/**
 * Adds one student to `group`, or to individual lessons when it is null. The caller holds the locks
 * of the club and the group.
 */
export async function enrollParticipant(
  context: UserContext,
  group: GroupRow | null,
  { firstChargeMinor, ...values }: Omit<NewMembership, 'groupId'> & { firstChargeMinor?: number },
): Promise<MembershipRow> {
  const newMembership = { ...values, groupId: getMembershipGroupId(group) };
  await assertNotMember(context, newMembership);
  if (group) await assertCapacity(context, group);
  const membership = getSingleRow(await insertMemberships(context, [newMembership]));
  await acceptFulfilledApplications(context, membership);
  if (firstChargeMinor !== undefined) {
    await addProratedCharge(context, {
      membership,
      startDate: membership.joinDate,
      amountMinor: firstChargeMinor,
    });
  }
  return membership;
}
