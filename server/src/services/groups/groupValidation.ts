import { and, eq, isNotNull, isNull, ne } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { type GroupRow, groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { RuleError } from '../../utils/errors.js';
import { countGroupMembers } from '../memberships/capacity.js';

const MAX_ACTIVE_GROUP_COUNT = 100;

export function assertGroupValuesValid({
  groupType,
  ageMin,
  ageMax,
  capacity,
}: Pick<GroupRow, 'groupType' | 'ageMin' | 'ageMax' | 'capacity'>): void {
  if (ageMin > ageMax) {
    throw new RuleError('group_age_range_reversed', `ageMin=${ageMin} exceeds ageMax=${ageMax}`, {
      field: 'ageMax',
    });
  }
  if (groupType === 'group' && capacity === null) {
    throw new RuleError('value_required', 'groupType=group requires capacity', {
      field: 'capacity',
    });
  }
}

/** Checks that a locked club can have one more active group of `groupType`. */
export async function assertClubAcceptsGroup(
  { database }: AppContext,
  { clubId, groupType }: Pick<GroupRow, 'clubId' | 'groupType'>,
): Promise<void> {
  const activeGroups = await database
    .select({ groupType: groups.groupType })
    .from(groups)
    .where(and(eq(groups.clubId, clubId), isNull(groups.archivedAt)));
  if (activeGroups.length >= MAX_ACTIVE_GROUP_COUNT) {
    throw new RuleError(
      'group_limit_reached',
      `clubId=${clubId} has activeGroupCount=${activeGroups.length}`,
      { values: { limit: MAX_ACTIVE_GROUP_COUNT } },
    );
  }
  if (groupType === 'individual' && activeGroups.some((group) => group.groupType === groupType)) {
    throw new RuleError(
      'individual_offer_exists',
      `clubId=${clubId} has an active group with groupType=individual`,
    );
  }
}

export async function assertCapacityCoversMembers(
  context: AppContext,
  groupId: string,
  capacity: number,
): Promise<void> {
  const activeMemberCount = await countGroupMembers(context, groupId);
  if (capacity >= activeMemberCount) return;
  throw new RuleError(
    'group_capacity_too_low',
    `groupId=${groupId} has activeMemberCount=${activeMemberCount}, above capacity=${capacity}`,
    { field: 'capacity', values: { activeMemberCount } },
  );
}

/** A personal price has no unit of its own, so a monthly one would be charged for every visit. */
export async function assertNoPersonalPrices(
  { database }: AppContext,
  groupId: string,
): Promise<void> {
  const personalPriceCount = await database.$count(
    memberships,
    and(
      eq(memberships.groupId, groupId),
      ne(memberships.status, 'left'),
      isNotNull(memberships.personalPriceMinor),
    ),
  );
  if (personalPriceCount === 0) return;
  throw new RuleError(
    'group_has_personal_prices',
    `groupId=${groupId} has personalPriceCount=${personalPriceCount}`,
    { field: 'priceUnit' },
  );
}
