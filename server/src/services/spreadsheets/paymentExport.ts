import { and, eq, isNull } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { isInMonth } from './monthCondition.js';
import { createDateCell, createMoneyCell, createTextCell, writeWorkbook } from './xlsxWriter.js';
import type { RequestContext } from '../../config/context.js';
import { spreadsheets } from '../../locales/spreadsheets.js';
import { payments } from '../../models/finance.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { users } from '../../models/users.js';
import type { FileResponse } from '../../schemas/files.js';
import { getClubSettings } from '../clubSettings.js';
import { getParticipantName } from '../privacy/erasedNames.js';

/** The payments dated in `month` (`YYYY-MM`) and their total. Voided payments are omitted. */
export async function exportPayments(
  context: RequestContext,
  clubId: string,
  month: string,
): Promise<FileResponse> {
  const { titles, headers, individualLessons, paymentMethods } = spreadsheets[context.language];
  const { currency } = await getClubSettings(context, clubId);
  const paymentRows = await context.database
    .select({
      paymentDate: payments.paymentDate,
      amountMinor: payments.amountMinor,
      method: payments.method,
      studentName: participants.name,
      groupName: groups.name,
      coachName: users.displayName,
    })
    .from(payments)
    .innerJoin(memberships, eq(memberships.id, payments.membershipId))
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(users, eq(users.id, payments.recordedBy))
    .where(
      and(
        eq(payments.clubId, clubId),
        isInMonth(payments.paymentDate, month),
        isNull(payments.voidedAt),
      ),
    )
    .orderBy(payments.paymentDate, payments.sequenceNumber);

  const rows = paymentRows.map((payment) => [
    createDateCell(payment.paymentDate),
    createTextCell(getParticipantName(context.language, payment.studentName)),
    createTextCell(payment.groupName ?? individualLessons),
    createMoneyCell(payment.amountMinor),
    paymentMethods[payment.method],
    createTextCell(payment.coachName),
  ]);
  const totalMinor = sumBy(paymentRows, ({ amountMinor }) => amountMinor);
  return writeWorkbook(`${titles.payments} ${month}`, [
    {
      name: titles.payments,
      columns: [
        { header: headers.date, width: 'regular' },
        { header: headers.name, width: 'wide' },
        { header: headers.group, width: 'wide' },
        { header: `${headers.amount}, ${currency}`, width: 'regular' },
        { header: headers.method, width: 'regular' },
        { header: headers.recordedBy, width: 'wide' },
      ],
      rows: [...rows, [headers.total, null, null, createMoneyCell(totalMinor), null, null]],
    },
  ]);
}
