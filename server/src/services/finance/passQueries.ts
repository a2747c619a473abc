import { and, desc, eq, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';

import { listPassCharges } from './chargeQueries.js';
import { getPassName } from './descriptions.js';
import { getMembershipHeader } from './membershipHeaders.js';
import type { AppContext, UserContext } from '../../config/context.js';
import type { Language } from '../../locales/index.js';
import { attendance } from '../../models/attendance.js';
import { groups } from '../../models/groups.js';
import { passes, type PassRow } from '../../models/passes.js';
import { sessions } from '../../models/sessions.js';
import { users } from '../../models/users.js';
import type { Pass, PassDetails } from '../../schemas/passes.js';
import { NotFoundError } from '../../utils/errors.js';
import { createSequencePage, type Page, PAGE_SIZE } from '../../utils/pagination.js';
import { definePreparedQuery } from '../../utils/queries.js';

type StoredPass = PassRow & Pick<Pass, 'createdByName'>;

const PASS_COLUMNS = { ...getTableColumns(passes), createdByName: users.displayName };

const getMembershipPassesQuery = definePreparedQuery((database) =>
  database
    .select(PASS_COLUMNS)
    .from(passes)
    .leftJoin(users, eq(users.id, passes.createdBy))
    .where(sql`${passes.membershipId} = any(${sql.placeholder('membershipIds')})`)
    .orderBy(passes.validTo, passes.sequenceNumber)
    .prepare('list_membership_finance_passes'),
);

function getPassStatus(pass: PassRow, today: string): Pass['status'] {
  if (pass.cancelledAt) return 'cancelled';
  if (pass.visitsLeft === 0) return 'used';
  return pass.validTo < today ? 'expired' : 'active';
}

export function convertToPass(pass: StoredPass, language: Language, today: string): Pass {
  return { ...pass, name: getPassName(language, pass), status: getPassStatus(pass, today) };
}

/** Lists the memberships' passes by expiry. */
export function listMembershipPasses(
  { database }: AppContext,
  membershipIds: string[],
): Promise<StoredPass[]> {
  return getMembershipPassesQuery(database).execute({ membershipIds });
}

function listNewestPasses(
  { database }: AppContext,
  condition: SQL | undefined,
): Promise<StoredPass[]> {
  return database
    .select(PASS_COLUMNS)
    .from(passes)
    .leftJoin(users, eq(users.id, passes.createdBy))
    .where(condition)
    .orderBy(desc(passes.sequenceNumber))
    .limit(PAGE_SIZE + 1);
}

export async function getStoredPass(context: AppContext, passId: string): Promise<StoredPass> {
  const [pass] = await listNewestPasses(context, eq(passes.id, passId));
  if (!pass) throw new NotFoundError('pass', passId);
  return pass;
}

export function listUsedVisits(
  { database }: AppContext,
  passId: string,
): Promise<PassDetails['usedVisits']> {
  return database
    .select({ sessionId: sessions.id, startsAt: sessions.startsAt, groupName: groups.name })
    .from(attendance)
    .innerJoin(sessions, eq(sessions.id, attendance.sessionId))
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .where(eq(attendance.passId, passId))
    .orderBy(desc(sessions.startsAt));
}

export async function getPassDetails(context: UserContext, passId: string): Promise<PassDetails> {
  const pass = await getStoredPass(context, passId);
  const header = await getMembershipHeader(context, pass.membershipId);
  const [charge = null] = await listPassCharges(context, { passId });
  return {
    ...header,
    ...convertToPass(pass, context.language, header.today),
    charge,
    usedVisits: await listUsedVisits(context, passId),
  };
}

/** Lists a membership's passes, newest first. */
export async function listPassHistory(
  context: UserContext,
  membershipId: string,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<Page<Pass>> {
  const { today } = await getMembershipHeader(context, membershipId);
  const condition = and(eq(passes.membershipId, membershipId), lt(passes.sequenceNumber, cursor));
  const { items, nextCursor } = createSequencePage(await listNewestPasses(context, condition));
  return { items: items.map((pass) => convertToPass(pass, context.language, today)), nextCursor };
}
