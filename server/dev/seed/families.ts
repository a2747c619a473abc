import { readFile } from 'node:fs/promises';

import { createSamplePhone, insertSeedUser } from './accounts.js';
import { createAdultName, createChildName } from './names.js';
import type { SeedContext } from './types.js';
import { signatures } from '../../src/models/memberships.js';
import { guardians, type ParticipantRow, participants } from '../../src/models/participants.js';
import type { UserRow } from '../../src/models/users.js';
import { addDays, addMonths } from '../../src/utils/dates.js';
import { getSingleRow } from '../../src/utils/queries.js';

const ADULT_AGE = 18;

const signatureBase64 = await readFile(new URL('signature.png', import.meta.url), 'base64');

export async function insertParticipant(
  context: SeedContext,
  guardian: UserRow,
  name: string,
  age: number,
): Promise<ParticipantRow> {
  const { database, today } = context;
  const createdAt = context.clock.getNow();
  const birthDate = addDays(addMonths(today, -12 * age), -11 * name.length);
  const isSelf = name === guardian.displayName;
  const participant = getSingleRow(
    await database
      .insert(participants)
      .values({ ownerUserId: guardian.id, name, birthDate, isSelf, createdAt })
      .returning(),
  );
  await database
    .insert(guardians)
    .values({ participantId: participant.id, userId: guardian.id, createdAt });
  return participant;
}

/** Creates a parent with one child, or an adult student. Each `familyIndex` can be used once. */
export async function insertFamily(
  context: SeedContext,
  familyIndex: number,
  age: number,
): Promise<ParticipantRow> {
  const isAdult = age >= ADULT_AGE;
  const guardian = await insertSeedUser(context, `family${familyIndex}`, {
    displayName: createAdultName(familyIndex),
    roles: [isAdult ? 'student' : 'parent'],
    phone: createSamplePhone(1000 + familyIndex),
  });
  return insertParticipant(
    context,
    guardian,
    isAdult ? guardian.displayName : createChildName(familyIndex),
    age,
  );
}

/** Signs the club's first rules as the participant's owner, and returns the signature's id. */
export async function insertSignature(
  { database, clock }: SeedContext,
  clubId: string,
  participant: ParticipantRow,
): Promise<string> {
  if (!participant.ownerUserId) throw new Error(`participantId=${participant.id} has no owner`);
  const signatureRows = await database
    .insert(signatures)
    .values({
      clubId,
      participantId: participant.id,
      signerUserId: participant.ownerUserId,
      rulesVersion: 1,
      signaturePng: `data:image/png;base64,${signatureBase64}`,
      createdAt: clock.getNow(),
    })
    .returning({ id: signatures.id });
  return getSingleRow(signatureRows).id;
}
