import { and, eq } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import {
  ENTERED_CONTACT_COLUMNS,
  type EnteredContact,
  enteredContacts,
} from '../../models/enteredContacts.js';
import type { MembershipRow } from '../../models/memberships.js';

type ContactKey = Pick<MembershipRow, 'clubId' | 'participantId'>;

export async function getEnteredContact(
  { database }: AppContext,
  { clubId, participantId }: ContactKey,
): Promise<EnteredContact> {
  const [contact] = await database
    .select(ENTERED_CONTACT_COLUMNS)
    .from(enteredContacts)
    .where(
      and(eq(enteredContacts.participantId, participantId), eq(enteredContacts.clubId, clubId)),
    );
  return contact ?? { guardianName: null, guardianPhone: null, guardianEmail: null };
}

/** Replaces the club's contact for the student. An omitted field becomes null. */
export async function saveEnteredContact(
  { database }: AppContext,
  { clubId, participantId }: ContactKey,
  { guardianName = null, guardianPhone = null, guardianEmail = null }: Partial<EnteredContact>,
): Promise<void> {
  const contact = { guardianName, guardianPhone, guardianEmail };
  await database
    .insert(enteredContacts)
    .values({ clubId, participantId, ...contact })
    .onConflictDoUpdate({
      target: [enteredContacts.participantId, enteredContacts.clubId],
      set: contact,
    });
}
