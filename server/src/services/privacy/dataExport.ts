import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { UserContext } from '../../config/context.js';
import { announcements } from '../../models/announcements.js';
import { applications } from '../../models/applications.js';
import { attendance } from '../../models/attendance.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { enteredContacts } from '../../models/enteredContacts.js';
import { charges, payments } from '../../models/finance.js';
import { groups } from '../../models/groups.js';
import { individualLessons, individualPackages } from '../../models/lessons.js';
import { membershipPeriods, memberships, signatures } from '../../models/memberships.js';
import { absenceNotices, paymentNotices } from '../../models/notices.js';
import { participants } from '../../models/participants.js';
import { passes } from '../../models/passes.js';
import { progressNotes } from '../../models/progressNotes.js';
import { sessions } from '../../models/sessions.js';
import { selectFamilyParticipantIds } from '../../policies/userScopes.js';
import type { FileResponse } from '../../schemas/files.js';
import { getUser } from '../account/users.js';
import { getPreferences } from '../notifications/preferences.js';

type ExportSections = Record<string, unknown>;

const MEMBERSHIP_TABLES = {
  membershipPeriods,
  charges,
  payments,
  passes,
  individualPackages,
  individualLessons,
  progressNotes,
  absenceNotices,
  paymentNotices,
};

/** Other users' ids and internal counters. */
const OMITTED_KEYS = new Set([
  'authorId',
  'cancelledBy',
  'createdBy',
  'ownerUserId',
  'recordedBy',
  'reportedBy',
  'sequenceNumber',
  'voidedBy',
]);

async function readAccountSections(context: UserContext): Promise<ExportSections> {
  const { database, userId } = context;
  return {
    account: await getUser(context, userId),
    notificationPreferences: await getPreferences(context),
    coachedClubs: await database
      .select({ id: clubs.id, name: clubs.name, role: clubCoaches.role })
      .from(clubCoaches)
      .innerJoin(clubs, eq(clubs.id, clubCoaches.clubId))
      .where(eq(clubCoaches.userId, userId)),
    announcements: await database
      .select()
      .from(announcements)
      .where(eq(announcements.authorId, userId)),
    signatures: await database.select().from(signatures).where(eq(signatures.signerUserId, userId)),
  };
}

async function readFamilySections({ database, userId }: UserContext): Promise<ExportSections> {
  const participantIds = selectFamilyParticipantIds(userId);
  const membershipIds = database
    .select({ id: memberships.id })
    .from(memberships)
    .where(inArray(memberships.participantId, participantIds));

  const sections: ExportSections = {
    participants: await database
      .select()
      .from(participants)
      .where(inArray(participants.id, participantIds)),
    enteredContacts: await database
      .select()
      .from(enteredContacts)
      .where(inArray(enteredContacts.participantId, participantIds)),
    attendance: await database
      .select({
        membershipId: attendance.membershipId,
        startsAt: sessions.startsAt,
        mark: attendance.mark,
      })
      .from(attendance)
      .innerJoin(sessions, eq(sessions.id, attendance.sessionId))
      .where(inArray(attendance.membershipId, membershipIds))
      .orderBy(sessions.startsAt),
  };
  for (const [sectionName, table] of Object.entries({ applications, memberships })) {
    sections[sectionName] = await database
      .select({ ...getTableColumns(table), clubName: clubs.name, groupName: groups.name })
      .from(table)
      .innerJoin(clubs, eq(clubs.id, table.clubId))
      .leftJoin(groups, eq(groups.id, table.groupId))
      .where(inArray(table.participantId, participantIds));
  }
  for (const [sectionName, table] of Object.entries(MEMBERSHIP_TABLES)) {
    sections[sectionName] = await database
      .select()
      .from(table)
      .where(inArray(table.membershipId, membershipIds));
  }
  return sections;
}

/** Covers the caller and the participants that the caller is a guardian of, never a club's students. */
export async function exportPersonalData(context: UserContext): Promise<FileResponse> {
  const sections = {
    exportedAt: context.clock.getNow(),
    ...(await readAccountSections(context)),
    ...(await readFamilySections(context)),
  };
  const json = JSON.stringify(
    sections,
    (key, value: unknown) => (OMITTED_KEYS.has(key) ? undefined : value),
    2,
  );
  return { fileName: 'gurtok-data.json', content: Buffer.from(json) };
}
