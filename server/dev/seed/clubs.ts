import { createSamplePhone, insertSeedUser } from './accounts.js';
import {
  CATALOG_CLUBS,
  CHESS_CLUB,
  type ClubDefinition,
  DANCE_STUDIO,
  type GroupDefinition,
  SWIM_SCHOOL,
  TUTOR_CLUB,
} from './clubDefinitions.js';
import { createAdultName } from './names.js';
import type { SeedAccounts, SeedClub, SeedClubs, SeedContext } from './types.js';
import { clubCoaches, clubRules, clubs } from '../../src/models/clubs.js';
import { groups, passTypes, scheduleSlots } from '../../src/models/groups.js';
import type { UserRow } from '../../src/models/users.js';
import { getSingleRow } from '../../src/utils/queries.js';

/** The example IBAN of the Ukrainian format. */
const SAMPLE_IBAN = 'UA21 3223 1300 0002 6007 2335 6600 1';

const RULES_TEXT = [
  '1. Приходьте за десять хвилин до початку заняття.',
  '2. Про пропуск попереджайте в застосунку не пізніше ніж за дві години.',
  '3. Оплату за місяць вносьте до 7 числа.',
  '4. З ознаками застуди залишайтеся вдома.',
  '5. Під час повітряної тривоги група разом із тренером переходить в укриття.',
].join('\n');

async function insertGroup(
  { database, clock }: SeedContext,
  club: SeedClub,
  definition: GroupDefinition,
): Promise<void> {
  const { schedule, passTypes: passTypeValues = [], ...groupValues } = definition;
  clock.advanceSeconds(1);
  const sharedValues = { clubId: club.id, createdAt: clock.getNow() };
  const group = getSingleRow(
    await database
      .insert(groups)
      .values({ ...groupValues, ...sharedValues })
      .returning(),
  );
  club.groups.push(group);
  if (schedule) {
    const { weekdays, ...slotValues } = schedule;
    await database
      .insert(scheduleSlots)
      .values(weekdays.map((weekday) => ({ ...slotValues, weekday, groupId: group.id })));
  }
  for (const values of passTypeValues) {
    club.passTypes.push(
      ...(await database
        .insert(passTypes)
        .values({ ...values, ...sharedValues, groupId: group.id })
        .returning()),
    );
  }
}

async function insertClub(
  context: SeedContext,
  definition: ClubDefinition,
  owner: UserRow,
): Promise<SeedClub> {
  const { database } = context;
  const { groups: groupDefinitions, ...clubValues } = definition;
  const createdAt = context.clock.getNow();
  const clubRow = getSingleRow(
    await database
      .insert(clubs)
      .values({
        ...clubValues,
        ownerUserId: owner.id,
        contactPhone: owner.phone,
        paymentDetails: `ФОП ${owner.displayName}\n${SAMPLE_IBAN}`,
        published: true,
        createdAt,
        updatedAt: createdAt,
      })
      .returning(),
  );
  await database
    .insert(clubCoaches)
    .values({ clubId: clubRow.id, userId: owner.id, role: 'owner', createdAt });
  await database
    .insert(clubRules)
    .values({ clubId: clubRow.id, version: 1, text: RULES_TEXT, createdAt });

  const club: SeedClub = { ...clubRow, groups: [], passTypes: [] };
  for (const groupDefinition of groupDefinitions) await insertGroup(context, club, groupDefinition);
  return club;
}

function insertClubOwner(context: SeedContext, index: number): Promise<UserRow> {
  return insertSeedUser(context, `club${index}`, {
    displayName: createAdultName(200 + index),
    roles: ['coach'],
    phone: createSamplePhone(100 + index),
  });
}

export async function seedClubs(context: SeedContext, accounts: SeedAccounts): Promise<SeedClubs> {
  const danceStudio = await insertClub(context, DANCE_STUDIO, accounts.owner);
  await context.database.insert(clubCoaches).values({
    clubId: danceStudio.id,
    userId: accounts.coach.id,
    role: 'coach',
    createdAt: context.clock.getNow(),
  });
  const tutorClub = await insertClub(context, TUTOR_CLUB, accounts.tutor);
  const swimSchool = await insertClub(context, SWIM_SCHOOL, await insertClubOwner(context, 0));
  const chessClub = await insertClub(context, CHESS_CLUB, await insertClubOwner(context, 2));

  const all = [danceStudio, tutorClub, swimSchool, chessClub];
  for (const definition of CATALOG_CLUBS) {
    all.push(await insertClub(context, definition, await insertClubOwner(context, all.length)));
  }
  return { danceStudio, tutorClub, swimSchool, chessClub, all };
}
