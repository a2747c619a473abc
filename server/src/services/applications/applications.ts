import { eq } from 'drizzle-orm';

import { getApplication } from './applicationQueries.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { type ApplicationRow, applications } from '../../models/applications.js';
import type {
  Application,
  CreateApplicationInput,
  UpdateApplicationInput,
} from '../../schemas/applications.js';
import { RuleError } from '../../utils/errors.js';
import { getGroupClubId } from '../groups/groupQueries.js';
import { lockClub, lockGroup } from '../locks.js';
import {
  assertNotMember,
  getMembershipGroupId,
  lockEnrollingGroup,
} from '../memberships/admission.js';
import { enrollParticipant } from '../memberships/membershipCreation.js';
import { publishEvents } from '../notifications/publishEvents.js';
import { insertSignature } from '../signatures/signatures.js';

export function createApplication(
  userContext: UserContext,
  input: CreateApplicationInput,
): Promise<Application> {
  const { groupId, participantId, desiredStart, note } = input;
  return runInTransaction(userContext, async (context) => {
    const clubId = await getGroupClubId(context, groupId);
    const club = await lockClub(context, clubId);
    if (!club.published)
      throw new RuleError('club_not_enrolling', `clubId=${clubId} is unpublished`);
    const group = await lockEnrollingGroup(context, clubId, groupId);
    await assertNotMember(context, { clubId, groupId: getMembershipGroupId(group), participantId });

    const signatureId = await insertSignature(context, { club, participantId }, input);
    const createdAt = context.clock.getNow();
    const [application] = await context.database
      .insert(applications)
      .values({ clubId, groupId, participantId, desiredStart, note, signatureId, createdAt })
      .onConflictDoNothing()
      .returning({ id: applications.id });
    if (!application) {
      throw new RuleError(
        'application_already_pending',
        `participantId=${participantId} has a pending application to groupId=${groupId}`,
      );
    }
    await publishEvents(context, [{ type: 'application_received', applicationId: application.id }]);
    return getApplication(context, application.id);
  });
}

async function lockPendingApplication(
  context: AppContext,
  applicationId: string,
): Promise<ApplicationRow> {
  const { clubId, groupId } = await getApplication(context, applicationId);
  await lockClub(context, clubId);
  await lockGroup(context, groupId);
  const [application] = await context.database
    .select()
    .from(applications)
    .where(eq(applications.id, applicationId))
    .for('no key update');
  if (application?.status !== 'pending') {
    throw new RuleError(
      'application_not_pending',
      `applicationId=${applicationId} has status=${application?.status}`,
    );
  }
  return application;
}

/** Enrolling the participant is what marks the application as accepted. */
async function acceptApplication(
  context: UserContext,
  { clubId, groupId, participantId, signatureId, desiredStart }: ApplicationRow,
  { joinDate = desiredStart, firstChargeMinor }: UpdateApplicationInput,
): Promise<void> {
  await enrollParticipant(context, await lockEnrollingGroup(context, clubId, groupId), {
    clubId,
    participantId,
    signatureId,
    joinDate,
    firstChargeMinor,
  });
}

async function closeApplication(
  context: AppContext,
  applicationId: string,
  { status, rejectReason }: UpdateApplicationInput,
): Promise<void> {
  const isRejected = status === 'rejected';
  await context.database
    .update(applications)
    .set({
      status,
      rejectReason: isRejected ? rejectReason : null,
      decidedAt: context.clock.getNow(),
    })
    .where(eq(applications.id, applicationId));
  if (isRejected) await publishEvents(context, [{ type: 'application_rejected', applicationId }]);
}

export function updateApplication(
  userContext: UserContext,
  applicationId: string,
  input: UpdateApplicationInput,
): Promise<Application> {
  return runInTransaction(userContext, async (context) => {
    const application = await lockPendingApplication(context, applicationId);
    if (input.status === 'accepted') {
      await acceptApplication(context, application, input);
    } else {
      await closeApplication(context, applicationId, input);
    }
    return getApplication(context, applicationId);
  });
}
