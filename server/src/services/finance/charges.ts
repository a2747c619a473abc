import { randomUUID } from 'node:crypto';

import { and, eq, ne } from 'drizzle-orm';

import { getCharge } from './chargeQueries.js';
import { addCharges, cancelCharges } from './ledger.js';
import { getMembershipHeader } from './membershipHeaders.js';
import { createPaymentInstructions } from './paymentInstructions.js';
import { listChargePayments } from './paymentQueries.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { charges } from '../../models/finance.js';
import { type MembershipRow, memberships } from '../../models/memberships.js';
import { users } from '../../models/users.js';
import type {
  Charge,
  ChargeDetails,
  CreateChargeInput,
  CreateGroupChargeInput,
  GroupCharge,
} from '../../schemas/charges.js';
import { RuleError } from '../../utils/errors.js';
import { requireOwnRecord } from '../clientIds.js';
import { lockGroup, lockMembership, lockMemberships } from '../locks.js';

async function findUserName({ database }: AppContext, userId: string): Promise<string | null> {
  const [user] = await database
    .select({ displayName: users.displayName })
    .from(users)
    .where(eq(users.id, userId));
  return user?.displayName ?? null;
}

export async function getChargeDetails(
  context: UserContext,
  chargeId: string,
): Promise<ChargeDetails> {
  const charge = await getCharge(context, chargeId);
  const header = await getMembershipHeader(context, charge.membershipId);
  return {
    ...header,
    ...charge,
    ...createPaymentInstructions(header, {
      amountMinor: charge.remainingMinor,
      purpose: `${charge.description}, ${header.participantName}`,
    }),
    cancelledByName: charge.cancelledBy && (await findUserName(context, charge.cancelledBy)),
    payments: await listChargePayments(context, chargeId),
  };
}

export function createCharge(
  userContext: UserContext,
  { id = randomUUID(), ...request }: CreateChargeInput,
): Promise<Charge> {
  return runInTransaction(userContext, async (context) => {
    const { clubId } = await lockMembership(context, request.membershipId);
    await addCharges(context, [
      { ...request, id, clubId, chargeType: 'manual', createdBy: context.userId },
    ]);
    return requireOwnRecord(await getCharge(context, id), request.membershipId);
  });
}

async function lockActiveMembers(context: AppContext, groupId: string): Promise<MembershipRow[]> {
  const rows = await context.database
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(eq(memberships.groupId, groupId), eq(memberships.status, 'active')));
  const lockedMembers = await lockMemberships(
    context,
    rows.map((row) => row.id),
  );
  return lockedMembers.filter((member) => member.groupId === groupId && member.status === 'active');
}

/** Adds the same charge to every active member of a group. */
export function createGroupCharge(
  userContext: UserContext,
  groupId: string,
  { id: batchId = randomUUID(), ...request }: CreateGroupChargeInput,
): Promise<GroupCharge> {
  return runInTransaction(userContext, async (context) => {
    const { clubId } = await lockGroup(context, groupId);
    const storedCount = await context.database.$count(
      charges,
      and(eq(charges.batchId, batchId), eq(charges.clubId, clubId)),
    );
    if (storedCount > 0) return { chargeCount: storedCount };

    const members = await lockActiveMembers(context, groupId);
    if (members.length === 0)
      throw new RuleError('charge_group_empty', `groupId=${groupId} has activeMemberCount=0`);
    const addedCharges = await addCharges(
      context,
      members.map((member) => ({
        ...request,
        clubId,
        batchId,
        membershipId: member.id,
        chargeType: 'manual',
        createdBy: context.userId,
      })),
    );
    return { chargeCount: addedCharges.length };
  });
}

export function waiveCharge(userContext: UserContext, chargeId: string): Promise<Charge> {
  return runInTransaction(userContext, async (context) => {
    const { membershipId } = await getCharge(context, chargeId);
    await lockMembership(context, membershipId);
    await context.database
      .update(charges)
      .set({ isWaived: true, cancelledBy: context.userId })
      .where(and(eq(charges.id, chargeId), ne(charges.status, 'cancelled')));
    await cancelCharges(context, [chargeId]);
    return getCharge(context, chargeId);
  });
}
