import { and, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import type { Database } from '../../config/database.js';
import { applications } from '../../models/applications.js';
import { clubs } from '../../models/clubs.js';
import { groups, passTypes, scheduleSlots } from '../../models/groups.js';
import type { Group, ManagedGroupList, ScheduleSlot } from '../../schemas/groups.js';
import type { PassType } from '../../schemas/passTypes.js';
import { NotFoundError } from '../../utils/errors.js';
import { aggregateJsonRows } from '../../utils/jsonQueries.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { groupActiveMemberCount } from '../memberships/capacity.js';

const slotArray = aggregateJsonRows<ScheduleSlot>(
  {
    id: scheduleSlots.id,
    weekday: scheduleSlots.weekday,
    startTime: scheduleSlots.startTime,
    durationMin: scheduleSlots.durationMin,
  },
  [scheduleSlots.weekday, scheduleSlots.startTime],
);

const passTypeArray = aggregateJsonRows<PassType>(
  {
    id: passTypes.id,
    groupId: passTypes.groupId,
    name: passTypes.name,
    visits: passTypes.visits,
    validDays: passTypes.validDays,
    priceMinor: passTypes.priceMinor,
  },
  [passTypes.priceMinor, passTypes.id],
);

const GROUP_COLUMNS = {
  id: groups.id,
  clubId: groups.clubId,
  name: groups.name,
  groupType: groups.groupType,
  ageMin: groups.ageMin,
  ageMax: groups.ageMax,
  capacity: groups.capacity,
  remainingCapacity: sql<number | null>`case when ${groups.capacity} is not null
    then greatest(${groups.capacity} - ${groupActiveMemberCount}, 0) end`,
  priceMinor: groups.priceMinor,
  priceUnit: groups.priceUnit,
  currency: clubs.currency,
  archived: isNotNull(groups.archivedAt).mapWith(Boolean),
  slots: sql<ScheduleSlot[]>`(select ${slotArray} from ${scheduleSlots}
    where ${scheduleSlots.groupId} = ${groups.id})`,
  passTypes: sql<PassType[]>`(select ${passTypeArray} from ${passTypes}
    where ${passTypes.groupId} = ${groups.id} and ${passTypes.archivedAt} is null)`,
};

const GROUP_ORDER = [groups.groupType, groups.ageMin, groups.createdAt, groups.id];

const getGroupQuery = definePreparedQuery((database) =>
  database
    .select(GROUP_COLUMNS)
    .from(groups)
    .innerJoin(clubs, eq(clubs.id, groups.clubId))
    .where(eq(groups.id, sql.placeholder('groupId')))
    .prepare('get_group_details'),
);

const getActiveGroupsQuery = definePreparedQuery((database) =>
  database
    .select(GROUP_COLUMNS)
    .from(groups)
    .innerJoin(clubs, eq(clubs.id, groups.clubId))
    .where(and(eq(groups.clubId, sql.placeholder('clubId')), isNull(groups.archivedAt)))
    .orderBy(...GROUP_ORDER)
    .prepare('list_active_group_details'),
);

function countPendingApplications(database: Database): SQL<number> {
  return database.$count(
    applications,
    and(eq(applications.groupId, groups.id), eq(applications.status, 'pending')),
  );
}

export async function getGroup(context: AppContext, groupId: string): Promise<Group> {
  const [group] = await getGroupQuery(context.database).execute({ groupId });
  if (!group) throw new NotFoundError('group', groupId);
  return group;
}

export function listActiveGroupDetails(context: AppContext, clubId: string): Promise<Group[]> {
  return getActiveGroupsQuery(context.database).execute({ clubId });
}

/** Lists every group of a club, including archived ones. */
export async function listClubGroups(
  { database }: AppContext,
  clubId: string,
): Promise<ManagedGroupList> {
  const items = await database
    .select({
      ...GROUP_COLUMNS,
      activeMemberCount: groupActiveMemberCount,
      pendingApplicationCount: countPendingApplications(database),
    })
    .from(groups)
    .innerJoin(clubs, eq(clubs.id, groups.clubId))
    .where(eq(groups.clubId, clubId))
    .orderBy(...GROUP_ORDER);
  return { items };
}

export async function getGroupClubId(context: AppContext, groupId: string): Promise<string> {
  const [group] = await context.database
    .select({ clubId: groups.clubId })
    .from(groups)
    .where(eq(groups.id, groupId));
  if (!group) throw new NotFoundError('group', groupId);
  return group.clubId;
}
