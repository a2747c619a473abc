import {
  and,
  desc,
  eq,
  getTableColumns,
  lt,
  ne,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import { describeCharge } from './descriptions.js';
import { isChargeAwaitingConfirmation } from './sqlFragments.js';
import type { UserContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { type ChargeRow, charges, paymentAllocations, payments } from '../../models/finance.js';
import { memberships } from '../../models/memberships.js';
import { guardians } from '../../models/participants.js';
import { users } from '../../models/users.js';
import type { Charge } from '../../schemas/charges.js';
import { NotFoundError } from '../../utils/errors.js';
import { createSequencePage, type Page, PAGE_SIZE } from '../../utils/pagination.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { clubToday, isChargeOverdue } from '../conditions.js';

type ListedCharge = Charge & Pick<ChargeRow, 'sequenceNumber' | 'cancelledBy'>;
type ChargeQuery<Values> = (context: UserContext, values: Values) => Promise<ListedCharge[]>;

/** `Values` are the placeholders of `condition`. */
function defineChargeQuery<Values>(
  statementName: string,
  condition: SQL | undefined,
  {
    order = sql`${charges.dueDate}, ${charges.sequenceNumber}`,
    limit,
  }: { order?: SQL; limit?: number } = {},
): ChargeQuery<Values> {
  const getQuery = definePreparedQuery((database) => {
    const lastPayment = database
      .select({ paymentDate: payments.paymentDate, method: payments.method })
      .from(paymentAllocations)
      .innerJoin(payments, eq(payments.id, paymentAllocations.paymentId))
      .where(and(eq(paymentAllocations.chargeId, charges.id), eq(charges.status, 'paid')))
      .orderBy(desc(payments.paymentDate), desc(payments.sequenceNumber))
      .limit(1)
      .as('last_payment');
    const query = database
      .select({
        ...getTableColumns(charges),
        overdueDayCount: sql<number>`case when ${isChargeOverdue(clubToday)}
          then ${clubToday} - ${charges.dueDate} else 0 end`,
        isAwaitingConfirmation: isChargeAwaitingConfirmation,
        paidAt:
          sql`(${lastPayment.paymentDate} + time '12:00') at time zone ${clubs.timeZone}`.mapWith(
            charges.createdAt,
          ),
        method: lastPayment.method,
        createdByName: users.displayName,
      })
      .from(charges)
      .innerJoin(clubs, eq(clubs.id, charges.clubId))
      .leftJoin(users, eq(users.id, charges.createdBy))
      .leftJoinLateral(lastPayment, sql`true`)
      .where(condition)
      .orderBy(order);
    return (limit ? query.limit(limit) : query).prepare(statementName);
  });
  return async ({ database, clock, language }, values) => {
    const rows = await getQuery(database).execute({ ...values, now: clock.getNow() });
    return rows.map((row) => ({
      ...row,
      description: describeCharge(language, row),
      remainingMinor: row.status === 'due' ? row.amountMinor - row.paidMinor : 0,
    }));
  };
}

const listChargesById = defineChargeQuery<{ chargeId: string }>(
  'get_charge',
  eq(charges.id, sql.placeholder('chargeId')),
);

const listClosedCharges = defineChargeQuery<{ membershipId: string; cursor: number }>(
  'list_closed_charges',
  and(
    eq(charges.membershipId, sql.placeholder('membershipId')),
    ne(charges.status, 'due'),
    lt(charges.sequenceNumber, sql.placeholder('cursor')),
  ),
  { order: desc(charges.sequenceNumber), limit: PAGE_SIZE + 1 },
);

export const listPassCharges = defineChargeQuery<{ passId: string }>(
  'list_pass_charges',
  eq(charges.passId, sql.placeholder('passId')),
);

export const listLessonCharges = defineChargeQuery<{ lessonId: string }>(
  'list_lesson_charges',
  and(eq(charges.lessonId, sql.placeholder('lessonId')), ne(charges.status, 'cancelled')),
);

/** The `charges` row is due, or among its membership's latest `historyLimit` paid or cancelled ones. */
function isChargeCurrent(membershipIds: SQLWrapper): SQL {
  return sql`${charges.id} in (
    select id from (
      select id, status, row_number() over (
        partition by membership_id, status order by due_date desc, sequence_number desc) as recency
      from ${charges} where membership_id in (${membershipIds})
    ) as ranked_charges
    where status = 'due' or recency <= ${sql.placeholder('historyLimit')})`;
}

// With an array of membership ids as the parameter, PostgreSQL would plan every execution again.
export const listMembershipCharges = defineChargeQuery<{
  membershipId: string;
  historyLimit: number;
}>('list_current_membership_charges', isChargeCurrent(sql.placeholder('membershipId')));

export const listFamilyCharges = defineChargeQuery<{ userId: string; historyLimit: number }>(
  'list_current_family_charges',
  isChargeCurrent(sql`select ${memberships.id} from ${memberships}
    join ${guardians} on ${guardians.participantId} = ${memberships.participantId}
    where ${guardians.userId} = ${sql.placeholder('userId')}`),
);

export async function getCharge(context: UserContext, chargeId: string): Promise<ListedCharge> {
  const [charge] = await listChargesById(context, { chargeId });
  if (!charge) throw new NotFoundError('charge', chargeId);
  return charge;
}

/** Lists a membership's paid and cancelled charges, newest first. */
export async function listChargeHistory(
  context: UserContext,
  membershipId: string,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<Page<Charge>> {
  return createSequencePage(await listClosedCharges(context, { membershipId, cursor }));
}
