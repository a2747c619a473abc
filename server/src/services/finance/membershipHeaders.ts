import { and, eq, type SQL, sql } from 'drizzle-orm';

import { membershipBalanceMinor } from './sqlFragments.js';
import type { UserContext } from '../../config/context.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { guardians, participants } from '../../models/participants.js';
import type { MembershipFinance } from '../../schemas/finance.js';
import { getDateInZone } from '../../utils/dates.js';
import { NotFoundError } from '../../utils/errors.js';
import { collateUkrainian, definePreparedQuery } from '../../utils/queries.js';

/** A membership's finance without its charges and passes. */
export type MembershipHeader = Omit<
  MembershipFinance,
  'charges' | 'passes' | 'debtMinor' | 'bankTransfer' | 'paymentDetails'
> & { paymentDetails: string };

type HeaderQuery = (
  context: UserContext,
  values?: { membershipId: string },
) => Promise<MembershipHeader[]>;

const userId = sql.placeholder('userId');

function defineHeaderQuery(statementName: string, condition: SQL): HeaderQuery {
  const getQuery = definePreparedQuery((database) =>
    database
      .select({
        membershipId: memberships.id,
        membershipStatus: memberships.status,
        billingMode: memberships.billingMode,
        personalPriceMinor: memberships.personalPriceMinor,
        balanceMinor: membershipBalanceMinor,
        participantName: participants.name,
        clubId: clubs.id,
        clubName: clubs.name,
        currency: clubs.currency,
        timeZone: clubs.timeZone,
        paymentDetails: clubs.paymentDetails,
        group: {
          id: groups.id,
          name: groups.name,
          priceMinor: groups.priceMinor,
          priceUnit: groups.priceUnit,
        },
        isCoach: sql<boolean>`${clubCoaches.userId} is not null`,
        isGuardian: sql<boolean>`${guardians.userId} is not null`,
      })
      .from(memberships)
      .innerJoin(participants, eq(participants.id, memberships.participantId))
      .innerJoin(clubs, eq(clubs.id, memberships.clubId))
      .leftJoin(groups, eq(groups.id, memberships.groupId))
      .leftJoin(clubCoaches, and(eq(clubCoaches.clubId, clubs.id), eq(clubCoaches.userId, userId)))
      .leftJoin(
        guardians,
        and(eq(guardians.participantId, participants.id), eq(guardians.userId, userId)),
      )
      .where(condition)
      .orderBy(
        eq(memberships.status, 'left'),
        collateUkrainian(participants.name),
        collateUkrainian(clubs.name),
        memberships.id,
      )
      .prepare(statementName),
  );
  return async (context, values) => {
    const rows = await getQuery(context.database).execute({ ...values, userId: context.userId });
    return rows.map((row) => ({
      ...row,
      today: getDateInZone(context.clock.getNow(), row.timeZone),
    }));
  };
}

const listHeadersById = defineHeaderQuery(
  'get_membership_finance_header',
  eq(memberships.id, sql.placeholder('membershipId')),
);

/** Lists the memberships of the participants whose guardian is the user, former ones last. */
export const listFamilyHeaders = defineHeaderQuery(
  'list_family_finance_headers',
  eq(guardians.userId, userId),
);

export async function getMembershipHeader(
  context: UserContext,
  membershipId: string,
): Promise<MembershipHeader> {
  const [header] = await listHeadersById(context, { membershipId });
  if (!header) throw new NotFoundError('membership', membershipId);
  return header;
}
