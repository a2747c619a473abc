import { and, desc, eq, ne, or, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import {
  isChargeAwaitingConfirmation,
  membershipBalanceMinor,
  sumUnpaidMinor,
} from './sqlFragments.js';
import type { AppContext } from '../../config/context.js';
import { enteredContacts, isContactOfMembership } from '../../models/enteredContacts.js';
import { charges } from '../../models/finance.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { guardians, participants } from '../../models/participants.js';
import { users } from '../../models/users.js';
import type { BalanceList, DebtList } from '../../schemas/finance.js';
import { collateUkrainian, definePreparedQuery } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';
import { isChargeOverdue } from '../conditions.js';

const isOverdue = isChargeOverdue(sql.placeholder('today'));

const MEMBER_COLUMNS = {
  membershipId: memberships.id,
  membershipStatus: memberships.status,
  participantName: participants.name,
  groupName: groups.name,
  debtMinor: sumUnpaidMinor(isOverdue),
};

/** The phone of the earliest guardian who has one, or else the contact that a coach entered. */
const contactPhone = sql<string | null>`coalesce(
  (select ${users.phone} from ${guardians} join ${users} on ${users.id} = ${guardians.userId}
    where ${guardians.participantId} = ${participants.id} and ${users.phone} is not null
    order by ${guardians.createdAt} limit 1),
  (select ${enteredContacts.guardianPhone} from ${enteredContacts} where ${isContactOfMembership}))`;

const getDebtorsQuery = definePreparedQuery((database) => {
  const overdueDayCount = sql<number>`${sql.placeholder('today')}::date - min(${charges.dueDate})`;
  return database
    .select({
      ...MEMBER_COLUMNS,
      overdueDayCount,
      isAwaitingConfirmation: sql<boolean>`bool_or(${isChargeAwaitingConfirmation})`,
      hasGuardian: sql<boolean>`${participants.ownerUserId} is not null`,
      phone: contactPhone,
    })
    .from(charges)
    .innerJoin(memberships, eq(memberships.id, charges.membershipId))
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(charges.clubId, sql.placeholder('clubId')), isOverdue))
    .groupBy(memberships.id, participants.id, groups.id)
    .orderBy(desc(overdueDayCount), collateUkrainian(participants.name), memberships.id)
    .prepare('list_club_debtors');
});

const getBalancesQuery = definePreparedQuery((database) =>
  database
    .select({ ...MEMBER_COLUMNS, balanceMinor: membershipBalanceMinor })
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(charges, and(eq(charges.membershipId, memberships.id), eq(charges.status, 'due')))
    .where(
      and(
        eq(memberships.clubId, sql.placeholder('clubId')),
        or(ne(memberships.status, 'left'), ne(membershipBalanceMinor, 0)),
      ),
    )
    .groupBy(memberships.id, participants.id, groups.id)
    .orderBy(collateUkrainian(participants.name), memberships.id)
    .prepare('list_club_balances'),
);

/** Lists the members with overdue charges, former ones included, longest overdue first. */
export async function listDebts(context: AppContext, clubId: string): Promise<DebtList> {
  const { currency, today } = await getClubSettings(context, clubId);
  const items = await getDebtorsQuery(context.database).execute({ clubId, today });
  return { currency, debtMinor: sumBy(items, (debtor) => debtor.debtMinor), items };
}

/** Lists the current members, and the former ones whose balance is not zero. */
export async function listBalances(context: AppContext, clubId: string): Promise<BalanceList> {
  const { currency, today } = await getClubSettings(context, clubId);
  return { currency, items: await getBalancesQuery(context.database).execute({ clubId, today }) };
}
