import { and, asc, desc, eq, gt, inArray, lt, lte, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { AppContext, UserContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { signatures } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { users } from '../../models/users.js';
import { requireApplicationAccess } from '../../policies/applications.js';
import { selectFamilyParticipantIds } from '../../policies/userScopes.js';
import type {
  Application,
  ApplicationDetails,
  ClubApplicationsQuery,
} from '../../schemas/applications.js';
import { calculateAge, getDateInZone } from '../../utils/dates.js';
import { NotFoundError } from '../../utils/errors.js';
import { createSequencePage, type Page, PAGE_SIZE } from '../../utils/pagination.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { queryBuilder } from '../../utils/queryBuilder.js';
import { getClubSettings } from '../clubSettings.js';
import { calculateProratedCharge } from '../finance/proration.js';
import { groupActiveMemberCount } from '../memberships/capacity.js';

type ApplicationLoader = (
  context: AppContext,
  placeholderValues: Record<string, unknown>,
) => Promise<(Application & { sequenceNumber: number })[]>;

const queuedApplications = alias(applications, 'queued_applications');

/** The number of the group's pending applications up to and including the `applications` row. */
const queuePosition = queryBuilder
  .select({ count: sql`count(*)::int` })
  .from(queuedApplications)
  .where(
    and(
      eq(queuedApplications.groupId, applications.groupId),
      eq(queuedApplications.status, 'pending'),
      lte(queuedApplications.sequenceNumber, applications.sequenceNumber),
    ),
  );

function getWaitlistPosition(position: number, remainingCapacity: number | null): number | null {
  return remainingCapacity !== null && position > remainingCapacity
    ? position - remainingCapacity
    : null;
}

function defineApplicationLoader(
  statementName: string,
  conditions: SQL[],
  order = desc(applications.sequenceNumber),
): ApplicationLoader {
  const getQuery = definePreparedQuery((database) =>
    database
      .select({
        application: applications,
        clubName: clubs.name,
        currency: clubs.currency,
        timeZone: clubs.timeZone,
        groupName: groups.name,
        ageMin: groups.ageMin,
        ageMax: groups.ageMax,
        capacity: groups.capacity,
        activeMemberCount: groupActiveMemberCount,
        position: sql<number>`${queuePosition}`,
        participantName: participants.name,
        birthDate: participants.birthDate,
        rulesVersion: signatures.rulesVersion,
        signaturePng: signatures.signaturePng,
        signerName: users.displayName,
        signerPhone: users.phone,
      })
      .from(applications)
      .innerJoin(clubs, eq(clubs.id, applications.clubId))
      .innerJoin(groups, eq(groups.id, applications.groupId))
      .innerJoin(participants, eq(participants.id, applications.participantId))
      .leftJoin(signatures, eq(signatures.id, applications.signatureId))
      .leftJoin(users, eq(users.id, signatures.signerUserId))
      .where(and(...conditions))
      .orderBy(order)
      .limit(PAGE_SIZE + 1)
      .prepare(statementName),
  );

  return async ({ database, clock }, placeholderValues) => {
    const rows = await getQuery(database).execute(placeholderValues);
    return rows.map(({ application, birthDate, capacity, activeMemberCount, position, ...row }) => {
      const today = getDateInZone(clock.getNow(), row.timeZone);
      const age = birthDate === null ? null : calculateAge(birthDate, today);
      const remainingCapacity =
        capacity === null ? null : Math.max(0, capacity - activeMemberCount);
      const isPending = application.status === 'pending';
      return {
        ...application,
        ...row,
        participantAge: age,
        isAgeOutOfRange: age !== null && (age < row.ageMin || age > row.ageMax),
        remainingCapacity,
        waitlistPosition: isPending ? getWaitlistPosition(position, remainingCapacity) : null,
      };
    });
  };
}

const isInClub = eq(applications.clubId, sql.placeholder('clubId'));
const isBeforeCursor = lt(applications.sequenceNumber, sql.placeholder('cursor'));
const familyParticipantIds = selectFamilyParticipantIds(sql.placeholder('userId'));

const loadApplicationById = defineApplicationLoader('get_application', [
  eq(applications.id, sql.placeholder('applicationId')),
]);
const loadFamilyApplications = defineApplicationLoader('list_family_applications', [
  inArray(applications.participantId, familyParticipantIds),
  isBeforeCursor,
]);
const loadClosedApplications = defineApplicationLoader('list_closed_applications', [
  isInClub,
  inArray(applications.status, ['accepted', 'rejected', 'withdrawn']),
  isBeforeCursor,
]);
const loadPendingApplications = defineApplicationLoader(
  'list_pending_applications',
  [
    isInClub,
    eq(applications.status, 'pending'),
    gt(applications.sequenceNumber, sql.placeholder('cursor')),
  ],
  asc(applications.sequenceNumber),
);

export async function getApplication(
  context: AppContext,
  applicationId: string,
): Promise<Application> {
  const [application] = await loadApplicationById(context, { applicationId });
  if (!application) throw new NotFoundError('application', applicationId);
  return application;
}

export async function getApplicationDetails(
  context: UserContext,
  applicationId: string,
): Promise<ApplicationDetails> {
  const access = await requireApplicationAccess(context, applicationId);
  const application = await getApplication(context, applicationId);
  const { clubId, groupId, desiredStart, status } = application;
  if (!access.isCoach || status !== 'pending') {
    return { ...application, ...access, firstChargeOffer: null };
  }

  const { today } = await getClubSettings(context, clubId);
  const firstChargeOffer = await calculateProratedCharge(context, {
    groupId,
    startDate: desiredStart,
  });
  const lateStart =
    desiredStart < today
      ? {
          joinDate: today,
          firstChargeOffer: await calculateProratedCharge(context, { groupId, startDate: today }),
        }
      : undefined;
  return { ...application, ...access, firstChargeOffer, lateStart };
}

export async function listMyApplications(
  context: UserContext,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<Page<Application>> {
  return createSequencePage(
    await loadFamilyApplications(context, { userId: context.userId, cursor }),
  );
}

/** Pending applications are in order of arrival; closed ones are newest first. */
export async function listClubApplications(
  context: AppContext,
  clubId: string,
  { state, cursor }: ClubApplicationsQuery,
): Promise<Page<Application>> {
  const rows =
    state === 'pending'
      ? await loadPendingApplications(context, { clubId, cursor: cursor ?? 0 })
      : await loadClosedApplications(context, {
          clubId,
          cursor: cursor ?? Number.MAX_SAFE_INTEGER,
        });
  return createSequencePage(rows);
}
