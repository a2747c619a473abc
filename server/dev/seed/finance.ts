import { randomUUID } from 'node:crypto';

import { and, desc, eq, lte } from 'drizzle-orm';
import { groupBy, union } from 'es-toolkit';

import { createActorContext } from './actors.js';
import { setSeedClock } from './clock.js';
import { getSeedGroup, getSeedMembership } from './lookups.js';
import { sellSeedPass } from './passes.js';
import type { SeedClub, SeedContext, SeedData } from './types.js';
import {
  type ChargeRow,
  charges,
  paymentAllocations,
  type PaymentRow,
  payments,
} from '../../src/models/finance.js';
import type { MembershipRow } from '../../src/models/memberships.js';
import { updatePaidAmounts } from '../../src/services/finance/allocation.js';
import { createCharge, createGroupCharge } from '../../src/services/finance/charges.js';
import { createMonthlyCharges } from '../../src/services/finance/monthlyCharges.js';
import { recordPayment } from '../../src/services/finance/payments.js';
import {
  addDays,
  addMonths,
  convertToInstant,
  DEFAULT_TIME_ZONE,
  getDateInZone,
} from '../../src/utils/dates.js';

const USED_VISIT_COUNT = 3;
const EARLY_PAYMENT_DAYS = 6;

/** Sells a pass that starts early enough to cover the member's last three visits. */
async function sellPartlyUsedPass(
  context: SeedContext,
  club: SeedClub,
  membership: MembershipRow,
  sale: { visits: number; dueDate?: string },
): Promise<void> {
  const visitCharges = await context.database
    .select()
    .from(charges)
    .where(and(eq(charges.membershipId, membership.id), eq(charges.chargeType, 'visit')))
    .orderBy(desc(charges.dueDate))
    .limit(USED_VISIT_COUNT);
  const validFrom = visitCharges.at(-1)?.dueDate ?? addDays(context.today, -1);
  await sellSeedPass(context, club, membership, { ...sale, validFrom });
}

function choosePaymentMethod(index: number): PaymentRow['method'] {
  if (index % 11 === 5) return 'other';
  return index % 3 === 0 ? 'cash' : 'transfer';
}

/** Pays each charge up to six days before its due date. Every twelfth member is in debt. */
function planPayments(
  { today }: SeedContext,
  seed: SeedData,
  dueCharges: ChargeRow[],
): (typeof payments.$inferInsert & typeof paymentAllocations.$inferInsert)[] {
  const chargesByMembership = groupBy(dueCharges, (charge) => charge.membershipId);
  const membershipIds = union(
    seed.memberships.map(({ id }) => id),
    Object.keys(chargesByMembership),
  );
  return membershipIds.flatMap((membershipId, memberIndex) => {
    const memberCharges = chargesByMembership[membershipId] ?? [];
    const isDebtor = memberIndex % 12 === 8;
    const debtCount = memberIndex % 36 === 8 ? 2 : 1;
    const paidCharges = isDebtor
      ? memberCharges.filter(({ dueDate }) => dueDate < today).slice(0, -debtCount)
      : memberCharges;

    return paidCharges.flatMap((charge, chargeIndex) => {
      const creationDate = getDateInZone(charge.createdAt, DEFAULT_TIME_ZONE);
      const earlyDate = addDays(charge.dueDate, -(memberIndex % (EARLY_PAYMENT_DAYS + 1)));
      const paymentDate = earlyDate > creationDate ? earlyDate : creationDate;
      if (paymentDate > today) return [];
      const id = randomUUID();
      return {
        id,
        paymentId: id,
        chargeId: charge.id,
        clubId: charge.clubId,
        membershipId,
        amountMinor: charge.amountMinor - charge.paidMinor,
        paymentDate,
        method: choosePaymentMethod(memberIndex + chargeIndex),
        recordedBy: seed.clubs.all.find((club) => club.id === charge.clubId)?.ownerUserId,
        createdAt: convertToInstant(paymentDate, '00:00', DEFAULT_TIME_ZONE),
      };
    });
  });
}

async function seedPayments(context: SeedContext, seed: SeedData): Promise<void> {
  const { database, today } = context;
  const dueCharges = await database
    .select()
    .from(charges)
    .where(and(eq(charges.status, 'due'), lte(charges.dueDate, addDays(today, EARLY_PAYMENT_DAYS))))
    .orderBy(charges.dueDate);
  const plannedPayments = planPayments(context, seed, dueCharges);
  await database.insert(payments).values(plannedPayments);
  await database.insert(paymentAllocations).values(plannedPayments);
  await updatePaidAmounts(
    context,
    plannedPayments.map((payment) => payment.chargeId),
  );
}

async function seedPartPaidDebt(context: SeedContext, seed: SeedData): Promise<void> {
  const { today } = context;
  const { chessClub } = seed.clubs;
  const coachContext = createActorContext(context, chessClub.ownerUserId);
  const membership = getSeedMembership(seed, chessClub, seed.marko);
  setSeedClock(context, addDays(today, -12), '00:00');
  const charge = await createCharge(coachContext, {
    membershipId: membership.id,
    description: 'Внесок за турнір',
    amountMinor: 50_000,
    dueDate: addDays(today, -4),
  });
  const paymentDate = addDays(today, -6);
  setSeedClock(context, paymentDate, '00:00');
  await recordPayment(coachContext, {
    membershipId: membership.id,
    chargeId: charge.id,
    amountMinor: 20_000,
    paymentDate,
    method: 'cash',
  });
}

export async function seedFinance(context: SeedContext, seed: SeedData): Promise<void> {
  const { today, historyStartDate } = context;
  const { danceStudio, chessClub } = seed.clubs;
  for (let month = historyStartDate; month <= today; month = addMonths(month, 1)) {
    setSeedClock(context, month, '00:00');
    await createMonthlyCharges(context);
  }
  await sellPartlyUsedPass(
    context,
    danceStudio,
    getSeedMembership(seed, danceStudio, seed.adultStudent),
    { visits: 8 },
  );
  await sellPartlyUsedPass(context, chessClub, getSeedMembership(seed, chessClub, seed.marko), {
    visits: 4,
    dueDate: addDays(today, EARLY_PAYMENT_DAYS + 1),
  });
  await seedPayments(context, seed);
  await seedPartPaidDebt(context, seed);

  setSeedClock(context, addDays(today, -1), '00:00');
  await createGroupCharge(
    createActorContext(context, seed.accounts.coach.id),
    getSeedGroup(danceStudio, 'Юніори').id,
    {
      description: 'Костюм для звітного концерту',
      amountMinor: 85_000,
      dueDate: addDays(today, 10),
    },
  );
}
