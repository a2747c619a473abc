import { setSeedClock } from './clock.js';
import { insertFamily, insertParticipant, insertSignature } from './families.js';
import { getSeedGroup } from './lookups.js';
import type { SeedAccounts, SeedClubs, SeedContext, SeedMembers } from './types.js';
import type { GroupRow } from '../../src/models/groups.js';
import type { MembershipRow } from '../../src/models/memberships.js';
import type { ParticipantRow } from '../../src/models/participants.js';
import { getMembershipGroupId } from '../../src/services/memberships/admission.js';
import { insertMemberships } from '../../src/services/memberships/membershipCreation.js';
import { addDays, addMonths } from '../../src/utils/dates.js';
import { getSingleRow } from '../../src/utils/queries.js';

const INDIVIDUAL_OFFER_NAME = 'Індивідуальні заняття';
const FOUNDING_MEMBER_COUNT = 10;

async function enrollParticipant(
  context: SeedContext,
  participant: ParticipantRow,
  group: GroupRow,
  joinDate = context.historyStartDate,
): Promise<MembershipRow> {
  setSeedClock(context, addDays(joinDate, -2), '19:00');
  const newMembership = {
    clubId: group.clubId,
    groupId: getMembershipGroupId(group),
    participantId: participant.id,
    joinDate,
    signatureId: await insertSignature(context, group.clubId, participant),
  };
  return getSingleRow(await insertMemberships(context, [newMembership]));
}

/** Enrolls generated families. A group's members after the founding ones join one a month. */
async function fillGroups(
  context: SeedContext,
  memberCounts: [GroupRow, number][],
): Promise<MembershipRow[]> {
  const memberships: MembershipRow[] = [];
  for (const [group, memberCount] of memberCounts) {
    for (let index = 0; index < memberCount; index += 1) {
      const age = Math.min(group.ageMin + (index % 5), group.ageMax);
      const participant = await insertFamily(context, memberships.length, age);
      const joinDate = addMonths(
        context.historyStartDate,
        Math.max(0, index - FOUNDING_MEMBER_COUNT + 1),
      );
      memberships.push(await enrollParticipant(context, participant, group, joinDate));
    }
  }
  return memberships;
}

/** Uses family indexes below 150. */
export async function seedMembers(
  context: SeedContext,
  accounts: SeedAccounts,
  clubs: SeedClubs,
): Promise<SeedMembers> {
  const { danceStudio, tutorClub, swimSchool, chessClub } = clubs;
  const swimGroup = getSeedGroup(swimSchool, 'Дельфіни');
  const chessGroup = getSeedGroup(chessClub, 'Початківці');
  const tutorOffer = getSeedGroup(tutorClub, INDIVIDUAL_OFFER_NAME);

  const sofia = await insertParticipant(context, accounts.parent, 'Софія Мельник', 10);
  const marko = await insertParticipant(context, accounts.parent, 'Марко Мельник', 7);
  const adultStudent = await insertParticipant(
    context,
    accounts.student,
    accounts.student.displayName,
    27,
  );

  const memberships = [
    await enrollParticipant(context, sofia, getSeedGroup(danceStudio, 'Юніори')),
    await enrollParticipant(context, sofia, tutorOffer),
    await enrollParticipant(context, marko, swimGroup),
    await enrollParticipant(context, marko, chessGroup),
    await enrollParticipant(context, adultStudent, getSeedGroup(danceStudio, 'Дорослі')),
    ...(await fillGroups(context, [
      ...danceStudio.groups.map((group): [GroupRow, number] => [
        group,
        group.groupType === 'group' ? 15 : 2,
      ]),
      [tutorOffer, 5],
      [swimGroup, 4],
      [chessGroup, 4],
    ])),
  ];
  return { sofia, marko, adultStudent, memberships };
}
