import { eq } from 'drizzle-orm';

import { getGroup } from './groupQueries.js';
import {
  assertCapacityCoversMembers,
  assertClubAcceptsGroup,
  assertGroupValuesValid,
  assertNoPersonalPrices,
} from './groupValidation.js';
import { saveSlots } from './slots.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { type GroupRow, groups } from '../../models/groups.js';
import type { CreateGroupInput, Group, UpdateGroupInput } from '../../schemas/groups.js';
import { getSingleRow } from '../../utils/queries.js';
import { refreshClubListings } from '../discover/clubListings.js';
import { lockClub, lockGroupWithClub } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';
import { syncGroupSessions } from '../schedule/sessionGeneration.js';

/** Returns the values that `groupType` fixes, whatever a request contains. */
function getFixedValues(groupType: GroupRow['groupType']): UpdateGroupInput {
  return groupType === 'individual' ? { capacity: null, priceUnit: 'visit', slots: [] } : {};
}

export function createGroup(appContext: AppContext, request: CreateGroupInput): Promise<Group> {
  const { groupType = 'group', capacity = null } = request;
  const { slots = [], ...values } = {
    ...request,
    groupType,
    capacity,
    ...getFixedValues(groupType),
  };

  return runInTransaction(appContext, async (context) => {
    assertGroupValuesValid(values);
    await lockClub(context, values.clubId);
    await assertClubAcceptsGroup(context, values);
    const group = getSingleRow(
      await context.database
        .insert(groups)
        .values({ ...values, createdAt: context.clock.getNow() })
        .returning(),
    );
    await saveSlots(context, group.id, slots);
    await syncGroupSessions(context, [group.id]);
    await refreshClubListings(context, [group.clubId]);
    return getGroup(context, group.id);
  });
}

export function updateGroup(
  userContext: UserContext,
  groupId: string,
  request: UpdateGroupInput,
): Promise<Group> {
  return runInTransaction(userContext, async (context) => {
    const group = await lockGroupWithClub(context, groupId);
    const { slots, ...changes } = { ...request, ...getFixedValues(group.groupType) };
    const values = { ...group, ...changes };
    const capacityChange = (values.capacity ?? 0) - (group.capacity ?? 0);

    assertGroupValuesValid(values);
    if (values.capacity !== null && capacityChange < 0) {
      await assertCapacityCoversMembers(context, groupId, values.capacity);
    }
    if (values.priceUnit !== group.priceUnit) await assertNoPersonalPrices(context, groupId);
    await context.database.update(groups).set(values).where(eq(groups.id, groupId));

    if (slots && (await saveSlots(context, groupId, slots))) {
      await syncGroupSessions(context, [groupId]);
      await publishEvents(context, [{ type: 'group_schedule_changed', groupId }]);
    }
    if (capacityChange > 0) await publishEvents(context, [{ type: 'vacancy_opened', groupId }]);
    await refreshClubListings(context, [group.clubId]);
    return getGroup(context, groupId);
  });
}
