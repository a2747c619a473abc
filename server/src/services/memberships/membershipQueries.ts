import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';

import { getEnteredContact } from './enteredContacts.js';
import type { AppContext, UserContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { membershipPeriods, memberships, signatures } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { selectFamilyParticipantIds } from '../../policies/userScopes.js';
import type {
  FormerStudentsQuery,
  Membership,
  MembershipDetails,
} from '../../schemas/memberships.js';
import { getDateInZone, getLaterDate } from '../../utils/dates.js';
import { NotFoundError } from '../../utils/errors.js';
import { type Page, PAGE_SIZE } from '../../utils/pagination.js';
import { collateUkrainian, definePreparedQuery, getSingleRow } from '../../utils/queries.js';
import { calculateProratedCharge } from '../finance/proration.js';

const getMembershipView = definePreparedQuery((database) =>
  database
    .select({
      id: memberships.id,
      clubId: memberships.clubId,
      clubName: sql<string>`${clubs.name}`.as('club_name'),
      timeZone: clubs.timeZone,
      currency: clubs.currency,
      groupId: memberships.groupId,
      groupName: sql<string | null>`${groups.name}`.as('group_name'),
      participantId: memberships.participantId,
      participantName: participants.name,
      joinDate: memberships.joinDate,
      status: memberships.status,
      periodStartDate: membershipPeriods.startDate,
      rulesSignedAt: signatures.createdAt,
    })
    .from(memberships)
    .innerJoin(
      membershipPeriods,
      and(eq(membershipPeriods.membershipId, memberships.id), isNull(membershipPeriods.endDate)),
    )
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .leftJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(signatures, eq(signatures.id, memberships.signatureId))
    .as('membership_view'),
);

const getMembershipQuery = definePreparedQuery((database) => {
  const view = getMembershipView(database);
  return database
    .select()
    .from(view)
    .where(eq(view.id, sql.placeholder('membershipId')))
    .prepare('get_membership_view');
});

const getMyMembershipsQuery = definePreparedQuery((database) => {
  const view = getMembershipView(database);
  const participantIds = selectFamilyParticipantIds(sql.placeholder('userId'));
  return database
    .select()
    .from(view)
    .where(inArray(view.participantId, participantIds))
    .orderBy(
      eq(view.status, 'left'),
      collateUkrainian(view.participantName),
      view.joinDate,
      view.id,
    )
    .prepare('list_my_memberships');
});

export async function getMembership(
  context: AppContext,
  membershipId: string,
): Promise<Membership> {
  const [membership] = await getMembershipQuery(context.database).execute({ membershipId });
  if (!membership) throw new NotFoundError('membership', membershipId);
  return membership;
}

/** Returns the first day that the charge of a resume or a transfer pays for. */
export function getProrationStartDate(
  { clock }: AppContext,
  { periodStartDate, timeZone }: Membership,
): string {
  const today = getDateInZone(clock.getNow(), timeZone);
  return getLaterDate(periodStartDate, today);
}

export async function getMembershipDetails(
  context: AppContext,
  membershipId: string,
): Promise<MembershipDetails> {
  const summary = await getMembership(context, membershipId);
  const { groupId, participantId, status } = summary;
  const participant = getSingleRow(
    await context.database.select().from(participants).where(eq(participants.id, participantId)),
  );
  const startDate = getProrationStartDate(context, summary);
  const isRemoved = participant.erasedAt !== null;
  const isUnclaimed = participant.ownerUserId === null && !isRemoved;
  const canResume = status !== 'active' && !isRemoved;
  return {
    ...summary,
    canResume,
    unclaimedStudent: isUnclaimed
      ? { ...participant, ...(await getEnteredContact(context, summary)) }
      : null,
    firstChargeOffer:
      groupId && canResume
        ? await calculateProratedCharge(context, { groupId, startDate, membershipId })
        : null,
  };
}

export async function listMyMemberships({
  database,
  userId,
}: UserContext): Promise<{ items: Membership[] }> {
  return { items: await getMyMembershipsQuery(database).execute({ userId }) };
}

/** Lists the club's ended memberships, the most recently ended first. */
export async function listFormerStudents(
  { database }: AppContext,
  clubId: string,
  { cursor }: FormerStudentsQuery,
): Promise<Page<Membership>> {
  const view = getMembershipView(database);
  const isAfterCursor =
    cursor && sql`(${view.periodStartDate}, ${view.id}) < (${cursor[0]}, ${cursor[1]})`;
  const rows = await database
    .select()
    .from(view)
    .where(and(eq(view.clubId, clubId), eq(view.status, 'left'), isAfterCursor))
    .orderBy(desc(view.periodStartDate), desc(view.id))
    .limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? `${lastItem.periodStartDate}_${lastItem.id}` : null };
}
