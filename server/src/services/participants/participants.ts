import { and, desc, eq, type SQL, sql } from 'drizzle-orm';

import { assertBirthDateNotFuture } from './birthDates.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { guardians, type ParticipantRow, participants } from '../../models/participants.js';
import type {
  CreateParticipantInput,
  Participant,
  ParticipantList,
  UpdateParticipantInput,
} from '../../schemas/participants.js';
import { calculateAge, DEFAULT_TIME_ZONE, getDateInZone } from '../../utils/dates.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { collateUkrainian, definePreparedQuery, getSingleRow } from '../../utils/queries.js';
import { lockUser } from '../locks.js';

const MAX_PARTICIPANT_COUNT = 200;

const getParticipantsQuery = definePreparedQuery((database) =>
  database
    .select({ participant: participants })
    .from(guardians)
    .innerJoin(participants, eq(participants.id, guardians.participantId))
    .where(eq(guardians.userId, sql.placeholder('userId')))
    .orderBy(desc(participants.isSelf), participants.birthDate, collateUkrainian(participants.name))
    .prepare('list_participants'),
);

// A participant belongs to no single club, so ages use the default zone.
function getToday({ clock }: UserContext): string {
  return getDateInZone(clock.getNow(), DEFAULT_TIME_ZONE);
}

function matchSelfParticipant(userId: string): SQL | undefined {
  return and(eq(participants.ownerUserId, userId), participants.isSelf);
}

function convertToParticipant(
  context: UserContext,
  { id, ownerUserId, name, birthDate, isSelf }: ParticipantRow,
): Participant {
  const age = birthDate === null ? null : calculateAge(birthDate, getToday(context));
  return {
    id,
    ownerUserId,
    name,
    birthDate,
    age,
    isSelf: isSelf && ownerUserId === context.userId,
  };
}

/** Lists the caller's own participant, then their children from the eldest. */
export async function listParticipants(context: UserContext): Promise<ParticipantList> {
  const rows = await getParticipantsQuery(context.database).execute({ userId: context.userId });
  return { items: rows.map(({ participant }) => convertToParticipant(context, participant)) };
}

/** Requires the lock on the caller's user row. */
async function insertParticipant(
  context: UserContext,
  input: CreateParticipantInput,
): Promise<ParticipantRow> {
  const { database, userId, clock } = context;
  const participantCount = await database.$count(guardians, eq(guardians.userId, userId));
  if (participantCount >= MAX_PARTICIPANT_COUNT) {
    throw new RuleError(
      'participant_limit_reached',
      `userId=${userId} has participantCount=${participantCount}`,
    );
  }

  const createdAt = clock.getNow();
  const participant = getSingleRow(
    await database
      .insert(participants)
      .values({ ...input, ownerUserId: userId, createdAt })
      .returning(),
  );
  await database.insert(guardians).values({ participantId: participant.id, userId, createdAt });
  return participant;
}

export function createParticipant(
  userContext: UserContext,
  input: CreateParticipantInput,
): Promise<Participant> {
  return runInTransaction(userContext, async (context) => {
    const { database, userId } = context;
    assertBirthDateNotFuture(input.birthDate, getToday(context));
    await lockUser(context, userId);
    if (input.isSelf && (await database.$count(participants, matchSelfParticipant(userId))) > 0) {
      throw new RuleError(
        'self_participant_exists',
        `userId=${userId} already has a participant with isSelf=true`,
      );
    }
    return convertToParticipant(context, await insertParticipant(context, input));
  });
}

export async function updateParticipant(
  context: UserContext,
  participantId: string,
  { name, birthDate }: UpdateParticipantInput,
): Promise<Participant> {
  assertBirthDateNotFuture(birthDate, getToday(context));
  const [participant] = await context.database
    .update(participants)
    .set({ name: name ?? participants.name, birthDate })
    .where(eq(participants.id, participantId))
    .returning();
  if (!participant) throw new NotFoundError('participant', participantId);
  return convertToParticipant(context, participant);
}

/**
 * Updates the participant who is the caller in person, or creates it if `birthDate` is given.
 * Requires the lock on the caller's user row.
 */
export async function syncSelfParticipant(
  context: UserContext,
  { name, birthDate }: { name: string; birthDate?: string },
): Promise<void> {
  assertBirthDateNotFuture(birthDate, getToday(context));
  if (!name)
    throw new RuleError('value_required', 'birthDate requires a displayName', {
      field: 'displayName',
    });
  const { rowCount } = await context.database
    .update(participants)
    .set({ name, birthDate })
    .where(matchSelfParticipant(context.userId));
  if (rowCount === 0 && birthDate)
    await insertParticipant(context, { name, birthDate, isSelf: true });
}
