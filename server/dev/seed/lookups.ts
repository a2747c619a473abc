import type { SeedClub, SeedData } from './types.js';
import type { GroupRow } from '../../src/models/groups.js';
import type { MembershipRow } from '../../src/models/memberships.js';
import type { ParticipantRow } from '../../src/models/participants.js';
import { getSingleRow } from '../../src/utils/queries.js';

export function getSeedGroup(club: SeedClub, groupName: string): GroupRow {
  return getSingleRow(club.groups.filter((group) => group.name === groupName));
}

export function getSeedMembership(
  seed: SeedData,
  club: SeedClub,
  participant: ParticipantRow,
): MembershipRow {
  return getSingleRow(
    seed.memberships.filter(
      ({ clubId, participantId }) => clubId === club.id && participantId === participant.id,
    ),
  );
}
