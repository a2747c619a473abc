import { assertNotMember, getMembershipGroupId, lockEnrollingGroup } from './admission.js';
import { assertCapacity } from './capacity.js';
import { endMemberships, publishVacancies } from './membershipEnding.js';
import { getPauseDate, type MembershipState, setMembershipState } from './membershipPeriods.js';
import { getMembership } from './membershipQueries.js';
import { assertParticipantNotRemoved } from './removedParticipants.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import type { MembershipRow } from '../../models/memberships.js';
import type { Membership, UpdateMembershipInput } from '../../schemas/memberships.js';
import { RuleError } from '../../utils/errors.js';
import { acceptFulfilledApplications } from '../applications/applicationFulfillment.js';
import { extendPassesAfterPause } from '../finance/passExtension.js';
import { addProratedCharge } from '../finance/proration.js';
import { lockClub, lockMembership } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';

async function leaveClub(context: UserContext, membershipId: string): Promise<void> {
  const membership = await lockMembership(context, membershipId);
  if (membership.status === 'left') return;
  await endMemberships(context, [membershipId]);
  await publishEvents(context, [{ type: 'member_left', membershipId }]);
}

/** Makes a paused or ended membership active in `groupId`. */
async function resumeMembership(
  context: UserContext,
  membership: MembershipRow,
  { groupId, firstChargeMinor }: { groupId: string | null; firstChargeMinor?: number },
): Promise<void> {
  const state: MembershipState = { status: 'active', groupId };
  const pauseDate = membership.status === 'paused' ? await getPauseDate(context, membership) : null;
  const resumeDate = await setMembershipState(context, membership, state);
  if (pauseDate && pauseDate < resumeDate) {
    await extendPassesAfterPause(context, { membershipId: membership.id, pauseDate, resumeDate });
  }
  if (firstChargeMinor !== undefined) {
    await addProratedCharge(context, {
      membership: { ...membership, ...state },
      startDate: resumeDate,
      amountMinor: firstChargeMinor,
    });
  }
}

/** Pauses, resumes or transfers. The caller's club lock keeps the membership's group stable. */
async function changeMembership(
  context: UserContext,
  membershipId: string,
  input: UpdateMembershipInput,
): Promise<void> {
  const { clubId, groupId: currentGroupId } = await getMembership(context, membershipId);
  const targetGroupId = input.groupId === undefined ? currentGroupId : input.groupId;
  const group = targetGroupId ? await lockEnrollingGroup(context, clubId, targetGroupId) : null;
  const membership = await lockMembership(context, membershipId);

  const status = input.status ?? membership.status;
  const groupId = getMembershipGroupId(group);
  const isTransfer = groupId !== membership.groupId;
  const hasLeft = membership.status === 'left';
  if (!isTransfer && status === membership.status) return;
  if (hasLeft && status !== 'active') {
    throw new RuleError('membership_ended', `membershipId=${membershipId} has status=left`);
  }
  if (hasLeft) await assertParticipantNotRemoved(context, membership.participantId);
  if (isTransfer || hasLeft) await assertNotMember(context, { ...membership, groupId });
  if (group && status === 'active') await assertCapacity(context, group);

  if (status === 'active' && membership.status !== 'active') {
    await resumeMembership(context, membership, { ...input, groupId });
  } else {
    await setMembershipState(context, membership, { status, groupId });
  }
  await acceptFulfilledApplications(context, membership);
  await publishVacancies(context, [membership]);
}

export function updateMembership(
  userContext: UserContext,
  membershipId: string,
  input: UpdateMembershipInput,
): Promise<Membership> {
  return runInTransaction(userContext, async (context) => {
    const { clubId } = await getMembership(context, membershipId);
    await lockClub(context, clubId);
    if (input.status === 'left') await leaveClub(context, membershipId);
    else await changeMembership(context, membershipId, input);
    return getMembership(context, membershipId);
  });
}
