import { and, eq, gt, gte, isNull, max, ne, or, sql } from 'drizzle-orm';

import { createDateCell, createMoneyCell, createTextCell, writeWorkbook } from './xlsxWriter.js';
import type { RequestContext } from '../../config/context.js';
import { spreadsheets } from '../../locales/spreadsheets.js';
import { clubs } from '../../models/clubs.js';
import { enteredContacts, isContactOfMembership } from '../../models/enteredContacts.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { passes } from '../../models/passes.js';
import { users } from '../../models/users.js';
import type { FileResponse } from '../../schemas/files.js';
import { getClubSettings } from '../clubSettings.js';
import { studentNameOrder, studentSummaryColumns } from '../students/studentSummary.js';

/** One row for each current membership, under headers that the import recognizes. */
export async function exportRoster(context: RequestContext, clubId: string): Promise<FileResponse> {
  const { database, clock, language } = context;
  const { titles, headers, individualLessons, membershipStatuses } = spreadsheets[language];
  const { today, currency } = await getClubSettings(context, clubId);

  // Unlike the roster screen, this includes passes that start later.
  const passTotals = database
    .select({
      membershipId: passes.membershipId,
      visitsLeft: sql<number | null>`case when every(${passes.visitsLeft} is not null)
        then sum(${passes.visitsLeft})::int end`.as('total_visits_left'),
      validTo: max(passes.validTo).as('last_valid_to'),
    })
    .from(passes)
    .where(
      and(
        eq(passes.clubId, clubId),
        isNull(passes.cancelledAt),
        gte(passes.validTo, today),
        or(isNull(passes.visitsLeft), gt(passes.visitsLeft, 0)),
      ),
    )
    .groupBy(passes.membershipId)
    .as('pass_totals');

  const students = await database
    .select({
      participant: participants,
      contact: enteredContacts,
      account: { email: users.email, name: users.displayName, phone: users.phone },
      groupName: groups.name,
      status: memberships.status,
      debtMinor: studentSummaryColumns.debtMinor,
      visitsLeft: passTotals.visitsLeft,
      validTo: passTotals.validTo,
    })
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(enteredContacts, isContactOfMembership)
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(users, eq(users.id, participants.ownerUserId))
    .leftJoin(passTotals, eq(passTotals.membershipId, memberships.id))
    .where(and(eq(memberships.clubId, clubId), ne(memberships.status, 'left')))
    .orderBy(...studentNameOrder)
    .execute({ now: clock.getNow() });

  return writeWorkbook(`${titles.roster} ${today}`, [
    {
      name: titles.roster,
      columns: [
        { header: headers.name, width: 'wide' },
        { header: headers.birthDate, width: 'regular' },
        { header: headers.group, width: 'wide' },
        { header: headers.guardianName, width: 'wide' },
        { header: headers.guardianPhone, width: 'regular' },
        { header: headers.guardianEmail, width: 'wide' },
        { header: `${headers.openingDebt}, ${currency}`, width: 'regular' },
        { header: headers.passVisitsLeft, width: 'regular' },
        { header: headers.passValidTo, width: 'regular' },
        { header: headers.status, width: 'regular' },
      ],
      rows: students.map(({ participant, account, contact, ...student }) => [
        createTextCell(participant.name),
        createDateCell(participant.birthDate),
        createTextCell(student.groupName ?? individualLessons),
        createTextCell(account?.name || contact?.guardianName),
        createTextCell(account?.phone ?? contact?.guardianPhone),
        createTextCell(account?.email ?? contact?.guardianEmail),
        createMoneyCell(student.debtMinor),
        student.visitsLeft,
        createDateCell(student.validTo),
        membershipStatuses[student.status === 'paused' ? 'paused' : 'active'],
      ]),
    },
  ]);
}
