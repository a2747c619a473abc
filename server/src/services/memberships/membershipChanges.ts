import { assertNotMember, getMembershipGroupId, lockEnrollingGroup } from './admission.js';
import { assertCapacity } from './capacity.js';
import { endMemberships, publishVacancies } from './membershipEnding.js';
import { getPauseDate, type MembershipState, setMembershipState } from './membershipPeriods.js';
import { getMembership, getProrationStartDate } from './membershipQueries.js';
import { assertParticipantNotRemoved } from './removedParticipants.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import type { MembershipRow } from '../../models/memberships.js';
import type { Membership, UpdateMembershipInput } from '../../schemas/memberships.js';
import { getMonthStart } from '../../utils/dates.js';
import { RuleError } from '../../utils/errors.js';
import { acceptFulfilledApplications } from '../applications/applicationFulfillment.js';
import { getClubSettings } from '../clubSettings.js';
import { cancelCharges } from '../finance/ledger.js';
import { extendPassesAfterPause } from '../finance/passExtension.js';
import { addProratedCharge, findMonthlyCharge } from '../finance/proration.js';
import { lockClub, lockMembership } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';

/** The first month is charged on enrollment, which can precede `joinDate`. */
async function cancelFirstChargeBeforeJoinDate(
  context: UserContext,
  { id, clubId, joinDate }: MembershipRow,
): Promise<void> {
  const { today } = await getClubSettings(context, clubId);
  if (joinDate <= today) return;
  const firstCharge = await findMonthlyCharge(context, id, getMonthStart(joinDate));
  if (firstCharge) await cancelCharges(context, [firstCharge.id]);
}

async function leaveClub(context: UserContext, membershipId: string): Promise<void> {
  const membership = await lockMembership(context, membershipId);
  if (membership.status === 'left') return;
  await endMemberships(context, [membershipId]);
  await cancelFirstChargeBeforeJoinDate(context, membership);
  await publishEvents(context, [{ type: 'member_left', membershipId }]);
}

/** Makes a paused or ended membership active in `groupId`. */
async function resumeMembership(
  context: UserContext,
  membership: MembershipRow,
  groupId: string | null,
): Promise<void> {
  const state: MembershipState = { status: 'active', groupId };
  const pauseDate = membership.status === 'paused' ? await getPauseDate(context, membership) : null;
  const resumeDate = await setMembershipState(context, membership, state);
  if (pauseDate && pauseDate < resumeDate) {
    await extendPassesAfterPause(context, { membershipId: membership.id, pauseDate, resumeDate });
  }
}

/** Pauses, resumes or transfers. The caller's club lock keeps the membership's group stable. */
async function changeMembership(
  context: UserContext,
  membershipId: string,
  input: UpdateMembershipInput,
): Promise<void> {
  const summary = await getMembership(context, membershipId);
  const { clubId, groupId: currentGroupId } = summary;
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
    await resumeMembership(context, membership, groupId);
  } else {
    await setMembershipState(context, membership, { status, groupId });
  }
  if (status === 'active' && input.firstChargeMinor !== undefined) {
    await addProratedCharge(context, {
      membership,
      startDate: getProrationStartDate(context, summary),
      amountMinor: input.firstChargeMinor,
    });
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
