import { setMembershipState } from './membershipPeriods.js';
import type { AppContext } from '../../config/context.js';
import type { MembershipRow } from '../../models/memberships.js';
import { cancelFutureLessons } from '../lessons/lessonCancellation.js';
import { lockMemberships } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';

/** Reports the vacancies that memberships have freed, given their rows before the change. */
export function publishVacancies(
  context: AppContext,
  previousRows: MembershipRow[],
): Promise<void> {
  const groupIds = previousRows.flatMap(({ status, groupId }) =>
    status === 'active' && groupId ? [groupId] : [],
  );
  return publishEvents(
    context,
    [...new Set(groupIds)].map((groupId) => ({ type: 'vacancy_opened', groupId })),
  );
}

/** Sets memberships to `left` and cancels their future lessons, inside the caller's transaction. */
export async function endMemberships(context: AppContext, membershipIds: string[]): Promise<void> {
  const lockedRows = await lockMemberships(context, membershipIds);
  const currentRows = lockedRows.filter((membership) => membership.status !== 'left');
  for (const membership of currentRows) {
    await setMembershipState(context, membership, { status: 'left', groupId: membership.groupId });
  }
  await cancelFutureLessons(context, membershipIds);
  await publishVacancies(context, currentRows);
}
