import { and, eq, isNull, sql } from 'drizzle-orm';

import { prepareSignatureImage } from './signatureImage.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { type ClubRow, clubRules, clubs } from '../../models/clubs.js';
import { memberships, signatures } from '../../models/memberships.js';
import { guardians, participants } from '../../models/participants.js';
import { users } from '../../models/users.js';
import type { SignatureInput, SignedRules } from '../../schemas/signatures.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { getSingleRow } from '../../utils/queries.js';
import { lockClub } from '../locks.js';
import { getMembership } from '../memberships/membershipQueries.js';

interface SignatureSubject {
  /** Locked by the caller, so that its rules cannot change before the transaction ends. */
  club: ClubRow;
  participantId: string;
}

/** Stores the user's signature under the club's current rules, and returns its id. */
export async function insertSignature(
  context: UserContext,
  { club, participantId }: SignatureSubject,
  { rulesVersion, signaturePng }: SignatureInput,
): Promise<string> {
  if (rulesVersion !== club.rulesVersion) {
    throw new RuleError(
      'rules_outdated',
      `rulesVersion=${rulesVersion} differs from currentRulesVersion=${club.rulesVersion}`,
    );
  }
  const signatureRows = await context.database
    .insert(signatures)
    .values({
      clubId: club.id,
      participantId,
      signerUserId: context.userId,
      rulesVersion,
      signaturePng: await prepareSignatureImage(signaturePng),
      createdAt: context.clock.getNow(),
    })
    .returning({ id: signatures.id });
  return getSingleRow(signatureRows).id;
}

/** Signs every unsigned membership that the participant has in the club. */
export async function signMemberships(
  context: UserContext,
  subject: SignatureSubject,
  input: SignatureInput,
): Promise<void> {
  const signatureId = await insertSignature(context, subject, input);
  await context.database
    .update(memberships)
    .set({ signatureId })
    .where(
      and(
        eq(memberships.clubId, subject.club.id),
        eq(memberships.participantId, subject.participantId),
        isNull(memberships.signatureId),
      ),
    );
}

export async function getSignedRules(
  { database, userId }: UserContext,
  membershipId: string,
): Promise<SignedRules> {
  const displayedVersion = sql`coalesce(${signatures.rulesVersion}, ${clubs.rulesVersion})`;
  const [row] = await database
    .select({
      clubName: clubs.name,
      participantName: participants.name,
      rulesVersion: clubRules.version,
      rulesText: clubRules.text,
      currentRulesVersion: clubs.rulesVersion,
      signaturePng: signatures.signaturePng,
      signerName: users.displayName,
      signedAt: signatures.createdAt,
      canSign: sql<boolean>`${signatures.id} is null and ${guardians.userId} is not null`,
    })
    .from(memberships)
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(signatures, eq(signatures.id, memberships.signatureId))
    .leftJoin(users, eq(users.id, signatures.signerUserId))
    .leftJoin(
      guardians,
      and(eq(guardians.participantId, participants.id), eq(guardians.userId, userId)),
    )
    .innerJoin(
      clubRules,
      and(eq(clubRules.clubId, clubs.id), eq(clubRules.version, displayedVersion)),
    )
    .where(eq(memberships.id, membershipId));
  if (!row) throw new NotFoundError('membership', membershipId);
  return row;
}

export function signRules(
  userContext: UserContext,
  membershipId: string,
  input: SignatureInput,
): Promise<SignedRules> {
  return runInTransaction(userContext, async (context) => {
    const { clubId, participantId, rulesSignedAt } = await getMembership(context, membershipId);
    if (rulesSignedAt) {
      throw new RuleError('rules_already_signed', `membershipId=${membershipId} has a signature`);
    }
    await signMemberships(context, { club: await lockClub(context, clubId), participantId }, input);
    return getSignedRules(context, membershipId);
  });
}
