import { and, eq, gte, isNull, not, sql, sum } from 'drizzle-orm';
import { range, sumBy } from 'es-toolkit';

import { sumUnpaidMinor } from './sqlFragments.js';
import type { AppContext } from '../../config/context.js';
import { charges, paymentMethodEnum, payments } from '../../models/finance.js';
import type { ClubFinance } from '../../schemas/finance.js';
import { addMonths, getMonthStart } from '../../utils/dates.js';
import { definePreparedQuery, getSingleRow } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';
import { isChargeOverdue } from '../conditions.js';

const CHART_MONTH_COUNT = 6;

const getReceivedQuery = definePreparedQuery((database) => {
  const month = sql<string>`date_trunc('month', ${payments.paymentDate}::timestamp)::date`;
  return database
    .select({
      month,
      method: payments.method,
      amountMinor: sum(payments.amountMinor).mapWith(Number),
    })
    .from(payments)
    .where(
      and(
        eq(payments.clubId, sql.placeholder('clubId')),
        gte(payments.paymentDate, sql.placeholder('firstMonth')),
        isNull(payments.voidedAt),
      ),
    )
    .groupBy(month, payments.method)
    .prepare('sum_club_payments');
});

const getUnpaidQuery = definePreparedQuery((database) => {
  const isOverdue = isChargeOverdue(sql.placeholder('today'));
  return database
    .select({
      dueMinor: sumUnpaidMinor(not(isOverdue)),
      debtMinor: sumUnpaidMinor(isOverdue),
      debtorCount: sql`count(distinct ${charges.membershipId}) filter (where ${isOverdue})`.mapWith(
        Number,
      ),
    })
    .from(charges)
    .where(and(eq(charges.clubId, sql.placeholder('clubId')), eq(charges.status, 'due')))
    .prepare('sum_club_unpaid_charges');
});

function sumAmountsMinor(rows: { amountMinor: number }[]): number {
  return sumBy(rows, (row) => row.amountMinor);
}

export async function getClubFinance(context: AppContext, clubId: string): Promise<ClubFinance> {
  const { name: clubName, currency, today } = await getClubSettings(context, clubId);
  const currentMonth = getMonthStart(today);
  const firstMonth = addMonths(currentMonth, 1 - CHART_MONTH_COUNT);
  const [receivedRows, unpaidRows] = await Promise.all([
    getReceivedQuery(context.database).execute({ clubId, firstMonth }),
    getUnpaidQuery(context.database).execute({ clubId, today }),
  ]);
  const currentRows = receivedRows.filter((row) => row.month === currentMonth);

  return {
    clubName,
    currency,
    ...getSingleRow(unpaidRows),
    receivedMinor: sumAmountsMinor(currentRows),
    receivedByMethod: paymentMethodEnum.enumValues.map((method) => ({
      method,
      amountMinor: sumAmountsMinor(currentRows.filter((row) => row.method === method)),
    })),
    months: range(CHART_MONTH_COUNT).map((index) => {
      const month = addMonths(firstMonth, index);
      return {
        month,
        receivedMinor: sumAmountsMinor(receivedRows.filter((row) => row.month === month)),
      };
    }),
  };
}
