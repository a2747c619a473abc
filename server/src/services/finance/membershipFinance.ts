import { eq } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';

import { listFamilyCharges, listMembershipCharges } from './chargeQueries.js';
import {
  getMembershipHeader,
  listFamilyHeaders,
  type MembershipHeader,
} from './membershipHeaders.js';
import { listMembershipPasses, convertToPass } from './passQueries.js';
import { createPaymentInstructions } from './paymentInstructions.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { getTranslator } from '../../locales/index.js';
import { memberships } from '../../models/memberships.js';
import type { Charge } from '../../schemas/charges.js';
import type {
  FamilyFinance,
  MembershipFinance,
  UpdateBillingInput,
} from '../../schemas/finance.js';
import { RuleError } from '../../utils/errors.js';
import { PAGE_SIZE } from '../../utils/pagination.js';
import { getSingleRow } from '../../utils/queries.js';
import { lockMembership } from '../locks.js';

const FAMILY_HISTORY_LIMIT = 3;

function sumRemainingMinor(charges: Charge[]): number {
  return sumBy(charges, (charge) => charge.remainingMinor);
}

/** The one source of the figures that both coaches and families see. */
async function listFinances(
  context: UserContext,
  headers: MembershipHeader[],
  allCharges: Charge[],
  historyLimit: number,
): Promise<MembershipFinance[]> {
  const membershipIds = headers.map((header) => header.membershipId);
  const allPasses = await listMembershipPasses(context, membershipIds);
  const translate = getTranslator(context.language);

  return headers.map((header) => {
    const { membershipId, participantName, today } = header;
    const charges = allCharges.filter((charge) => charge.membershipId === membershipId);
    const passes = allPasses
      .filter((pass) => pass.membershipId === membershipId)
      .map((pass) => convertToPass(pass, context.language, today));
    return {
      ...header,
      ...createPaymentInstructions(header, {
        amountMinor: sumRemainingMinor(charges),
        purpose: translate('finance.membershipPurpose', { participantName }),
      }),
      debtMinor: sumRemainingMinor(charges.filter((charge) => charge.overdueDayCount > 0)),
      charges,
      passes: passes.filter(
        (pass, index) => pass.status === 'active' || index >= passes.length - historyLimit,
      ),
    };
  });
}

export async function getMembershipFinance(
  context: UserContext,
  membershipId: string,
): Promise<MembershipFinance> {
  const [header, charges] = await Promise.all([
    getMembershipHeader(context, membershipId),
    listMembershipCharges(context, { membershipId, historyLimit: PAGE_SIZE }),
  ]);
  return getSingleRow(await listFinances(context, [header], charges, PAGE_SIZE));
}

export async function getFamilyFinance(context: UserContext): Promise<FamilyFinance> {
  const [headers, charges] = await Promise.all([
    listFamilyHeaders(context),
    listFamilyCharges(context, { userId: context.userId, historyLimit: FAMILY_HISTORY_LIMIT }),
  ]);
  const finances = await listFinances(context, headers, charges, FAMILY_HISTORY_LIMIT);
  const financesByCurrency = groupBy(finances, (finance) => finance.currency);
  return {
    totals: Object.entries(financesByCurrency).map(([currency, currencyFinances]) => ({
      currency,
      unpaidMinor: sumRemainingMinor(currencyFinances.flatMap((finance) => finance.charges)),
      debtMinor: sumBy(currencyFinances, (finance) => finance.debtMinor),
    })),
    memberships: finances,
  };
}

/** Changes the terms of future charges. Existing charges keep their amounts. */
export async function updateBilling(
  userContext: UserContext,
  membershipId: string,
  changes: UpdateBillingInput,
): Promise<MembershipFinance> {
  await runInTransaction(userContext, async (context) => {
    const { groupId, billingMode, personalPriceMinor } = await lockMembership(
      context,
      membershipId,
    );
    if (!groupId)
      throw new RuleError(
        'billing_requires_group',
        `membershipId=${membershipId} has groupId=null`,
      );
    await context.database
      .update(memberships)
      .set({ billingMode, personalPriceMinor, ...changes })
      .where(eq(memberships.id, membershipId));
  });
  return getMembershipFinance(userContext, membershipId);
}
