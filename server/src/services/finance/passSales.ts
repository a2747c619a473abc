import { randomUUID } from 'node:crypto';

import { and, eq, isNull } from 'drizzle-orm';

import { listPassCharges } from './chargeQueries.js';
import { addCharges, cancelCharges } from './ledger.js';
import { planPassSale } from './passPreview.js';
import { getPassDetails, getStoredPass, listUsedVisits } from './passQueries.js';
import { assignPasses } from './passUsage.js';
import { reconcileVisits } from './visitBilling.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { memberships } from '../../models/memberships.js';
import { passes } from '../../models/passes.js';
import type { CreatePassInput, PassDetails } from '../../schemas/passes.js';
import { getLaterDate } from '../../utils/dates.js';
import { requireOwnRecord } from '../clientIds.js';
import { getClubSettings } from '../clubSettings.js';
import { lockMembership } from '../locks.js';

async function insertPass(
  context: UserContext,
  passId: string,
  request: CreatePassInput,
): Promise<void> {
  const { database, clock, userId: createdBy } = context;
  const { membershipId, passTypeId, validFrom, billingMode } = request;
  const { passType, validTo, coveredVisits } = await planPassSale(context, request);
  const { clubId, name, visits } = passType;
  const { rowCount } = await database
    .insert(passes)
    .values({
      id: passId,
      clubId,
      membershipId,
      passTypeId,
      name,
      visits,
      visitsLeft: visits,
      validFrom,
      validTo,
      createdBy,
      createdAt: clock.getNow(),
    })
    .onConflictDoNothing();
  if (rowCount === 0) return;

  if (billingMode) {
    await database.update(memberships).set({ billingMode }).where(eq(memberships.id, membershipId));
  }
  await assignPasses(
    context,
    coveredVisits.map(({ sessionId }) => ({
      sessionId,
      membershipId,
      previousPassId: null,
      passId,
    })),
  );
  await cancelCharges(
    context,
    coveredVisits.flatMap((visit) => visit.charge?.id ?? []),
  );

  const { today } = await getClubSettings(context, clubId);
  await addCharges(context, [
    {
      clubId,
      membershipId,
      passId,
      chargeType: 'pass',
      description: name,
      amountMinor: request.priceMinor ?? passType.priceMinor,
      dueDate: request.dueDate ?? getLaterDate(validFrom, today),
      createdBy,
    },
  ]);
}

/** Creates a pass and its charge, and moves unsettled visits within its validity onto it. */
export function sellPass(userContext: UserContext, request: CreatePassInput): Promise<PassDetails> {
  const { id: passId = randomUUID(), membershipId } = request;
  return runInTransaction(userContext, async (context) => {
    await lockMembership(context, membershipId);
    const isReplay = (await context.database.$count(passes, eq(passes.id, passId))) > 0;
    if (!isReplay) await insertPass(context, passId, request);
    return requireOwnRecord(await getPassDetails(context, passId), membershipId);
  });
}

/** Cancels a pass and its charge. Its visits are billed as if it had never been sold. */
export function cancelPass(userContext: UserContext, passId: string): Promise<PassDetails> {
  return runInTransaction(userContext, async (context) => {
    const { membershipId } = await getStoredPass(context, passId);
    await lockMembership(context, membershipId);
    await context.database
      .update(passes)
      .set({ cancelledAt: context.clock.getNow() })
      .where(and(eq(passes.id, passId), isNull(passes.cancelledAt)));
    const usedVisits = await listUsedVisits(context, passId);
    await reconcileVisits(
      context,
      usedVisits.map(({ sessionId }) => ({ sessionId, membershipId })),
    );
    const passCharges = await listPassCharges(context, { passId });
    await cancelCharges(
      context,
      passCharges.map((charge) => charge.id),
    );
    return getPassDetails(context, passId);
  });
}
