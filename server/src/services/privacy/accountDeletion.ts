import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import { listParticipantOutcomes } from './deletionPreviews.js';
import { eraseParticipants, lockParticipantsForErasure } from './participantErasure.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { oneTimeCodes } from '../../models/auth.js';
import { clubs } from '../../models/clubs.js';
import { enteredContacts } from '../../models/enteredContacts.js';
import { signatures } from '../../models/memberships.js';
import { guardians, participants } from '../../models/participants.js';
import { type UserRow, users } from '../../models/users.js';
import { selectCoachedClubIds } from '../../policies/userScopes.js';
import { RuleError } from '../../utils/errors.js';
import { isConstraintViolation } from '../../utils/queries.js';
import { lockUser } from '../locks.js';
import { deletePhotoFiles } from '../photos/photoFiles.js';

const CLUB_OWNER_CONSTRAINT = 'clubs_owner_user_id_users_id_fk';

/** Erases what the user wrote, and copies of the user's contacts, in rows that outlive the account. */
async function eraseUserTexts({ database }: AppContext, user: UserRow): Promise<void> {
  const isSigner = eq(signatures.signerUserId, user.id);
  const signatureIds = database.select({ id: signatures.id }).from(signatures).where(isSigner);
  await database
    .update(applications)
    .set({ note: '' })
    .where(inArray(applications.signatureId, signatureIds));

  // A signature also identifies a child that the user is no longer a guardian of.
  const participantIds = database
    .select({ id: guardians.participantId })
    .from(guardians)
    .where(eq(guardians.userId, user.id))
    .union(database.select({ id: signatures.participantId }).from(signatures).where(isSigner));
  await database
    .delete(enteredContacts)
    .where(inArray(enteredContacts.participantId, participantIds));

  // An unverified address can be another person's.
  if (user.emailVerifiedAt) {
    await database.delete(enteredContacts).where(eq(enteredContacts.guardianEmail, user.email));
  }
}

/** A transferred club can still list its previous owner's phone. */
async function eraseClubPhones({ database }: AppContext, { id, phone }: UserRow): Promise<void> {
  if (!phone) return;
  const clubIds = selectCoachedClubIds(id);
  await database
    .update(clubs)
    .set({ contactPhone: null })
    .where(and(inArray(clubs.id, clubIds), eq(clubs.contactPhone, phone)));
}

/** Makes the earliest other guardian the owner of each child that the user still owns. */
async function transferChildren({ database, userId }: UserContext): Promise<void> {
  const nextOwnerId = database
    .select({ id: guardians.userId })
    .from(guardians)
    .where(and(eq(guardians.participantId, participants.id), ne(guardians.userId, userId)))
    .orderBy(guardians.createdAt)
    .limit(1);
  await database
    .update(participants)
    .set({ ownerUserId: sql`${nextOwnerId}` })
    .where(eq(participants.ownerUserId, userId));
}

/** The foreign key decides, so that a club created or transferred in parallel also refuses. */
async function deleteUser({ database }: AppContext, user: UserRow): Promise<void> {
  await database.delete(oneTimeCodes).where(eq(oneTimeCodes.email, user.email));
  try {
    await database.delete(users).where(eq(users.id, user.id));
  } catch (error) {
    if (!isConstraintViolation(error, CLUB_OWNER_CONSTRAINT)) throw error;
    throw new RuleError('account_owns_club', `userId=${user.id} owns a club`);
  }
}

export async function deleteAccount(userContext: UserContext): Promise<void> {
  const { photoId } = await runInTransaction(userContext, async (context) => {
    const user = await lockUser(context, context.userId);
    await eraseClubPhones(context, user);
    const participantIds = (await listParticipantOutcomes(context)).map(({ id }) => id);
    await lockParticipantsForErasure(context, participantIds);
    // Read again under the locks: another guardian's account can have been deleted meanwhile.
    const outcomes = await listParticipantOutcomes(context);
    const erasedIds = outcomes.filter(({ isErased }) => isErased).map(({ id }) => id);
    await eraseUserTexts(context, user);
    await eraseParticipants(context, erasedIds);
    await transferChildren(context);
    await deleteUser(context, user);
    return user;
  });
  if (photoId) await deletePhotoFiles(userContext, [photoId]);
}
