import { and, eq, gt, isNull, ne, or } from 'drizzle-orm';

import { getGroup } from './groupQueries.js';
import { assertClubAcceptsGroup } from './groupValidation.js';
import { type AppContext, runInTransaction } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { type GroupRow, groups } from '../../models/groups.js';
import { membershipPeriods } from '../../models/memberships.js';
import type { Group } from '../../schemas/groups.js';
import { RuleError } from '../../utils/errors.js';
import { getClubSettings } from '../clubSettings.js';
import { refreshClubListings } from '../discover/clubListings.js';
import { lockGroupWithClub } from '../locks.js';
import { syncGroupSessions } from '../schedule/sessionGeneration.js';

async function assertGroupEmpty(context: AppContext, group: GroupRow): Promise<void> {
  const { today } = await getClubSettings(context, group.clubId);
  const currentPeriodCount = await context.database.$count(
    membershipPeriods,
    and(
      eq(membershipPeriods.groupId, group.id),
      ne(membershipPeriods.status, 'left'),
      or(isNull(membershipPeriods.endDate), gt(membershipPeriods.endDate, today)),
    ),
  );
  if (currentPeriodCount > 0) {
    throw new RuleError(
      'group_has_members',
      `groupId=${group.id} has currentPeriodCount=${currentPeriodCount}`,
    );
  }
  const pendingApplicationCount = await context.database.$count(
    applications,
    and(eq(applications.groupId, group.id), eq(applications.status, 'pending')),
  );
  if (pendingApplicationCount > 0) {
    throw new RuleError(
      'group_has_applications',
      `groupId=${group.id} has pendingApplicationCount=${pendingApplicationCount}`,
    );
  }
}

async function setArchivedAt(
  context: AppContext,
  group: GroupRow,
  archivedAt: Date | null,
): Promise<void> {
  await context.database.update(groups).set({ archivedAt }).where(eq(groups.id, group.id));
  await syncGroupSessions(context, [group.id]);
  await refreshClubListings(context, [group.clubId]);
}

export function archiveGroup(appContext: AppContext, groupId: string): Promise<Group> {
  return runInTransaction(appContext, async (context) => {
    const group = await lockGroupWithClub(context, groupId);
    if (!group.archivedAt) {
      await assertGroupEmpty(context, group);
      await setArchivedAt(context, group, context.clock.getNow());
    }
    return getGroup(context, groupId);
  });
}

export function restoreGroup(appContext: AppContext, groupId: string): Promise<Group> {
  return runInTransaction(appContext, async (context) => {
    const group = await lockGroupWithClub(context, groupId);
    if (group.archivedAt) {
      await assertClubAcceptsGroup(context, group);
      await setArchivedAt(context, group, null);
    }
    return getGroup(context, groupId);
  });
}
