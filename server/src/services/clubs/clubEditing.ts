import { eq } from 'drizzle-orm';

import { getClub } from './clubDetails.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { clubCoaches, clubRules, clubs } from '../../models/clubs.js';
import type { Club, CreateClubInput, UpdateClubInput } from '../../schemas/clubs.js';
import { RuleError } from '../../utils/errors.js';
import { getSingleRow } from '../../utils/queries.js';
import { refreshClubListings } from '../discover/clubListings.js';
import { lockClub } from '../locks.js';
import { findTimeZone } from '../places/nearestCity.js';
import { applyTimeZoneChange } from '../schedule/timeZoneChange.js';

/** Returns the time zone of the request's coordinates, or `undefined` when it sets none. */
async function resolveTimeZone(
  context: AppContext,
  { lat, lng }: UpdateClubInput,
): Promise<string | undefined> {
  if (typeof lat === 'number' && typeof lng === 'number')
    return findTimeZone(context, { lat, lng });
  if (lat === lng) return undefined;
  throw new RuleError(
    'club_coordinates_incomplete',
    `lat=${lat} and lng=${lng} must be set together`,
    { field: 'address' },
  );
}

function assertClubUpdateAllowed(club: Club, request: UpdateClubInput): void {
  const { published, lat, currency } = { ...club, ...request };
  if (published && lat === null) {
    throw new RuleError('club_location_required', `clubId=${club.id} has no lat and lng`);
  }
  if (request.published && club.groups.length === 0) {
    throw new RuleError('club_group_required', `clubId=${club.id} has no active group`);
  }
  if (currency !== club.currency && club.isCurrencyFixed) {
    throw new RuleError(
      'club_currency_fixed',
      `clubId=${club.id} has charges or payments in currency=${club.currency}`,
      { field: 'currency' },
    );
  }
}

export function createClub(userContext: UserContext, request: CreateClubInput): Promise<Club> {
  return runInTransaction(userContext, async (context) => {
    const { database, userId } = context;
    const { rulesText = '', ...values } = request;
    const createdAt = context.clock.getNow();
    const timeZone = await resolveTimeZone(context, request);
    // Version 0 has no text, so that the first written rules are version 1.
    const rulesVersion = rulesText ? 1 : 0;
    const { id: clubId } = getSingleRow(
      await database
        .insert(clubs)
        .values({
          ...values,
          timeZone,
          rulesVersion,
          ownerUserId: userId,
          createdAt,
          updatedAt: createdAt,
        })
        .returning(),
    );
    await database.insert(clubCoaches).values({ clubId, userId, role: 'owner', createdAt });
    await database
      .insert(clubRules)
      .values({ clubId, version: rulesVersion, text: rulesText, createdAt });
    return getClub(context, clubId);
  });
}

export function updateClub(
  userContext: UserContext,
  clubId: string,
  request: UpdateClubInput,
): Promise<Club> {
  return runInTransaction(userContext, async (context) => {
    await lockClub(context, clubId);
    const club = await getClub(context, clubId);
    const timeZone = (await resolveTimeZone(context, request)) ?? club.timeZone;
    assertClubUpdateAllowed(club, request);

    const now = context.clock.getNow();
    const { rulesText = club.rulesText, ...changes } = request;
    const hasNewRules = rulesText !== club.rulesText;
    const rulesVersion = hasNewRules ? club.rulesVersion + 1 : club.rulesVersion;
    if (hasNewRules) {
      await context.database
        .insert(clubRules)
        .values({ clubId, version: rulesVersion, text: rulesText, createdAt: now });
    }
    await context.database
      .update(clubs)
      .set({ ...changes, timeZone, rulesVersion, updatedAt: now })
      .where(eq(clubs.id, clubId));

    if (timeZone !== club.timeZone) {
      const groupIds = club.groups.map((group) => group.id);
      await applyTimeZoneChange(context, {
        clubId,
        groupIds,
        previousTimeZone: club.timeZone,
        timeZone,
      });
    }
    await refreshClubListings(context, [clubId]);
    return getClub(context, clubId);
  });
}
