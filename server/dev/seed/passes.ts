import { createActorContext } from './actors.js';
import { setSeedClock } from './clock.js';
import type { SeedClub, SeedContext, SeedData } from './types.js';
import type { MembershipRow } from '../../src/models/memberships.js';
import { sellPass } from '../../src/services/finance/passSales.js';
import { addDays } from '../../src/utils/dates.js';
import { getSingleRow } from '../../src/utils/queries.js';

/** Sells, on `validFrom`, the pass of the member's group that has this number of `visits`. */
export async function sellSeedPass(
  context: SeedContext,
  club: SeedClub,
  membership: MembershipRow,
  { visits, ...dates }: { visits: number; validFrom: string; dueDate?: string },
): Promise<void> {
  const passType = getSingleRow(
    club.passTypes.filter((type) => type.groupId === membership.groupId && type.visits === visits),
  );
  setSeedClock(context, dates.validFrom, '10:00');
  await sellPass(createActorContext(context, club.ownerUserId), {
    membershipId: membership.id,
    passTypeId: passType.id,
    ...dates,
  });
}

/** Sells passes to every other generated member of the groups that offer them. */
export async function seedPasses(context: SeedContext, seed: SeedData): Promise<void> {
  const sampleParticipantIds = [seed.marko.id, seed.adultStudent.id];
  for (const club of [seed.clubs.danceStudio, seed.clubs.chessClub]) {
    const passHolders = seed.memberships
      .filter(
        ({ groupId, participantId, joinDate }) =>
          joinDate === context.historyStartDate &&
          !sampleParticipantIds.includes(participantId) &&
          club.passTypes.some((passType) => passType.groupId === groupId),
      )
      .filter((_membership, index) => index % 2 === 0);
    for (const [index, membership] of passHolders.entries()) {
      await sellSeedPass(context, club, membership, {
        visits: 8,
        validFrom: addDays(context.today, -42 + index * 2),
      });
      if (index < 3) {
        await sellSeedPass(context, club, membership, {
          visits: 4,
          validFrom: addDays(context.today, -10 + index * 2),
        });
      }
    }
  }
}
