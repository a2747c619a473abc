import { and, eq, exists, isNull, ne, sql } from 'drizzle-orm';

import { isInvitationUsable } from './invitations.js';
import type { AppContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { enteredContacts, isContactOfMembership } from '../../models/enteredContacts.js';
import { invitations } from '../../models/invitations.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import type { InvitableStudentList } from '../../schemas/invitableStudents.js';
import { collateUkrainian, getSingleRow } from '../../utils/queries.js';

/** Lists the club's current students who have no guardian, each of them once. */
export async function listInvitableStudents(
  context: AppContext,
  clubId: string,
): Promise<InvitableStudentList> {
  const { database } = context;
  const { clubName } = getSingleRow(
    await database.select({ clubName: clubs.name }).from(clubs).where(eq(clubs.id, clubId)),
  );
  const usableInvitations = database
    .select({ id: invitations.id })
    .from(invitations)
    .where(and(eq(invitations.participantId, participants.id), isInvitationUsable(context)));
  const items = await database
    .select({
      membershipId: sql<string>`min(${memberships.id}::text)`,
      participantName: participants.name,
      guardianName: enteredContacts.guardianName,
      guardianPhone: enteredContacts.guardianPhone,
      isInvited: exists(usableInvitations).mapWith(Boolean),
    })
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(enteredContacts, isContactOfMembership)
    .where(
      and(
        eq(memberships.clubId, clubId),
        ne(memberships.status, 'left'),
        isNull(participants.ownerUserId),
        isNull(participants.erasedAt),
      ),
    )
    .groupBy(participants.id, enteredContacts.participantId, enteredContacts.clubId)
    .orderBy(collateUkrainian(participants.name), participants.id);
  return { clubName, items };
}
