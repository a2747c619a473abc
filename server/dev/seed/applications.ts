import { createSamplePhone, insertSeedUser } from './accounts.js';
import { setSeedClock } from './clock.js';
import { insertFamily, insertSignature } from './families.js';
import { getSeedGroup } from './lookups.js';
import { createAdultName, createChildName } from './names.js';
import type { SeedContext, SeedData } from './types.js';
import { applications } from '../../src/models/applications.js';
import type { GroupRow } from '../../src/models/groups.js';
import { type ParticipantRow, participants } from '../../src/models/participants.js';
import { getMembershipGroupId } from '../../src/services/memberships/admission.js';
import { saveEnteredContact } from '../../src/services/memberships/enteredContacts.js';
import { insertMemberships } from '../../src/services/memberships/membershipCreation.js';
import { setMembershipState } from '../../src/services/memberships/membershipPeriods.js';
import { addGuardian } from '../../src/services/participants/guardians.js';
import { addDays, addMonths } from '../../src/utils/dates.js';
import { getSingleRow } from '../../src/utils/queries.js';

const FIRST_FAMILY_INDEXES = { applicants: 150, unclaimedStudents: 160, inactiveMembers: 170 };

interface ApplicationDefinition {
  group: GroupRow;
  /** An existing participant, or the age of a new one. */
  applicant: ParticipantRow | number;
  daysAgo: number;
  note?: string;
  rejectReason?: string;
}

/** Oldest first. The hip-hop group is full, so its applications form a waitlist. */
function defineApplications({ clubs, sofia, adultStudent }: SeedData): ApplicationDefinition[] {
  const { danceStudio, tutorClub, swimSchool } = clubs;
  const hipHopGroup = getSeedGroup(danceStudio, 'Хіп-хоп');
  const tutorOffer = getSingleRow(tutorClub.groups);
  return [
    {
      group: getSeedGroup(danceStudio, 'Концертна група'),
      applicant: sofia,
      daysAgo: 20,
      rejectReason: 'Склад на цей сезон уже сформовано. Запрошуємо на наступний перегляд.',
    },
    { group: hipHopGroup, applicant: 13, daysAgo: 9, note: 'Два роки брейкінгу в іншій студії.' },
    { group: hipHopGroup, applicant: sofia, daysAgo: 6, note: 'Дуже хоче танцювати з подругою.' },
    { group: tutorOffer, applicant: 16, daysAgo: 3, note: 'Потрібна підготовка до НМТ.' },
    { group: tutorOffer, applicant: adultStudent, daysAgo: 2, note: 'Готуюся до співбесіди.' },
    {
      group: getSeedGroup(danceStudio, 'Юніори'),
      applicant: 10,
      daysAgo: 2,
      note: 'Досвіду танців ще немає. Що взяти на перше заняття?',
    },
    { group: getSeedGroup(danceStudio, 'Малюки'), applicant: 5, daysAgo: 1 },
    { group: getSeedGroup(swimSchool, 'Акули'), applicant: sofia, daysAgo: 1 },
  ];
}

async function insertApplications(context: SeedContext, seed: SeedData): Promise<void> {
  for (const [index, definition] of defineApplications(seed).entries()) {
    const { group, applicant, daysAgo, note, rejectReason } = definition;
    setSeedClock(context, addDays(context.today, -daysAgo), '20:00');
    const participant =
      typeof applicant === 'number'
        ? await insertFamily(context, FIRST_FAMILY_INDEXES.applicants + index, applicant)
        : applicant;
    const createdAt = context.clock.getNow();
    await context.database.insert(applications).values({
      clubId: group.clubId,
      groupId: group.id,
      participantId: participant.id,
      desiredStart: addDays(context.today, 3),
      note,
      signatureId: await insertSignature(context, group.clubId, participant),
      createdAt,
      ...(rejectReason && { status: 'rejected', rejectReason, decidedAt: createdAt }),
    });
  }
}

async function insertUnclaimedStudents(context: SeedContext, { clubs }: SeedData): Promise<void> {
  const joinDate = addMonths(context.historyStartDate, 3);
  setSeedClock(context, addDays(joinDate, -1), '20:00');
  const studentGroups = [
    getSeedGroup(clubs.danceStudio, 'Юніори'),
    getSeedGroup(clubs.danceStudio, 'Перші кроки'),
    getSeedGroup(clubs.danceStudio, 'Контемп'),
    getSingleRow(clubs.tutorClub.groups),
  ];
  for (const [index, group] of studentGroups.entries()) {
    const familyIndex = FIRST_FAMILY_INDEXES.unclaimedStudents + index;
    const participantRows = await context.database
      .insert(participants)
      .values({
        name: createChildName(familyIndex),
        birthDate: addMonths(context.today, -12 * group.ageMin - 15),
        createdAt: context.clock.getNow(),
      })
      .returning();
    const participantId = getSingleRow(participantRows).id;
    await saveEnteredContact(
      context,
      { clubId: group.clubId, participantId },
      {
        guardianName: createAdultName(familyIndex),
        guardianPhone: createSamplePhone(1000 + familyIndex),
      },
    );
    await insertMemberships(context, [
      { clubId: group.clubId, groupId: getMembershipGroupId(group), participantId, joinDate },
    ]);
  }
}

const INACTIVE_MEMBERS = [
  { groupName: 'Юніори', status: 'paused', daysAgo: 12 },
  { groupName: 'Контемп', status: 'left', daysAgo: 18 },
  { groupName: 'Малюки', status: 'left', daysAgo: 45 },
  { groupName: 'Юніори', status: 'left', daysAgo: 80 },
] as const;

async function insertInactiveMembers(context: SeedContext, { clubs }: SeedData): Promise<void> {
  const joinDate = context.historyStartDate;
  for (const [index, { groupName, status, daysAgo }] of INACTIVE_MEMBERS.entries()) {
    const { id: groupId, clubId, ageMin } = getSeedGroup(clubs.danceStudio, groupName);
    setSeedClock(context, addDays(joinDate, -2), '20:00');
    const familyIndex = FIRST_FAMILY_INDEXES.inactiveMembers + index;
    const participant = await insertFamily(context, familyIndex, ageMin + 1);
    const signatureId = await insertSignature(context, clubId, participant);
    const membershipRows = await insertMemberships(context, [
      { clubId, groupId, participantId: participant.id, joinDate, signatureId },
    ]);
    setSeedClock(context, addDays(context.today, -daysAgo), '20:00');
    await setMembershipState(context, getSingleRow(membershipRows), { status, groupId });
  }
}

async function insertSecondGuardian(context: SeedContext, { sofia }: SeedData): Promise<void> {
  const father = await insertSeedUser(context, 'father', {
    displayName: 'Олег Мельник',
    roles: ['parent'],
    phone: createSamplePhone(900),
  });
  await addGuardian(context, sofia.id, father.id);
}

/** Uses family indexes from 150 to 179. */
export async function seedApplications(context: SeedContext, seed: SeedData): Promise<void> {
  await insertApplications(context, seed);
  await insertUnclaimedStudents(context, seed);
  await insertInactiveMembers(context, seed);
  await insertSecondGuardian(context, seed);
}
