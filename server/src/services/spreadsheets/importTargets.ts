import { getComparisonKey } from './sheets.js';
import type { RequestContext } from '../../config/context.js';
import { spreadsheets } from '../../locales/spreadsheets.js';
import type { GroupRow } from '../../models/groups.js';
import type { ImportOptions, ImportTarget } from '../../schemas/imports.js';
import { countActiveMembers } from '../memberships/capacity.js';

/** A group of the club, or its individual lessons. */
export interface Target extends ImportTarget {
  isMonthly: boolean;
}

interface ClubTargets {
  targets: Target[];
  /** By the comparison key of a group cell. A name that two groups share maps to null. */
  targetsByKey: Map<string, Target | null>;
}

export async function loadTargets(
  context: RequestContext,
  activeGroups: GroupRow[],
  { groupAssignments = [] }: ImportOptions,
): Promise<ClubTargets> {
  const memberCounts = await countActiveMembers(
    context,
    activeGroups.map(({ id }) => id),
  );
  const groupTargets = activeGroups
    .filter(({ groupType }) => groupType === 'group')
    .map(({ id, name, capacity, priceUnit }) => ({
      groupId: id,
      name,
      capacity,
      memberCount: memberCounts.get(id) ?? 0,
      isOverCapacity: false,
      isMonthly: priceUnit === 'month',
    }));
  const individualTarget = {
    groupId: null,
    name: spreadsheets[context.language].individualLessons,
    capacity: null,
    memberCount: 0,
    isOverCapacity: false,
    isMonthly: false,
  };
  const targets = [...groupTargets, individualTarget];

  const targetsByKey = new Map<string, Target | null>();
  for (const target of groupTargets) {
    const key = getComparisonKey(target.name);
    targetsByKey.set(key, targetsByKey.has(key) ? null : target);
  }
  const individualNames = [
    ...Object.values(spreadsheets).map(({ individualLessons }) => individualLessons),
    ...activeGroups.filter(({ groupType }) => groupType === 'individual').map(({ name }) => name),
  ];
  for (const key of individualNames.map(getComparisonKey)) {
    if (!targetsByKey.has(key)) targetsByKey.set(key, individualTarget);
  }
  for (const { sourceName, groupId } of groupAssignments) {
    const target = targets.find((candidate) => candidate.groupId === groupId);
    // The id of an archived group or of another club's group leaves the name unresolved.
    targetsByKey.set(getComparisonKey(sourceName), target ?? null);
  }
  return { targets, targetsByKey };
}
