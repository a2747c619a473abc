import { and, eq, gt } from 'drizzle-orm';

import { getSeedGroup } from './lookups.js';
import type { SeedClub, SeedContext, SeedData } from './types.js';
import type { GroupRow } from '../../src/models/groups.js';
import { holidays } from '../../src/models/holidays.js';
import { type SessionRow, sessions } from '../../src/models/sessions.js';
import {
  extendSessionHorizons,
  syncGroupSessions,
} from '../../src/services/schedule/sessionGeneration.js';
import { addDays, convertToInstant, DEFAULT_TIME_ZONE } from '../../src/utils/dates.js';
import { getSingleRow } from '../../src/utils/queries.js';

const HISTORY_DAYS = 6 * 7;

async function generatePastSessions(context: SeedContext, clubs: SeedClub[]): Promise<void> {
  const now = context.clock.getNow();
  context.clock.setNow(addDays(context.today, -HISTORY_DAYS));
  await syncGroupSessions(
    context,
    clubs.flatMap((club) => club.groups.map((group) => group.id)),
  );
  context.clock.setNow(now);
}

async function getNextSession(context: SeedContext, group: GroupRow): Promise<SessionRow> {
  return getSingleRow(
    await context.database
      .select()
      .from(sessions)
      .where(and(eq(sessions.groupId, group.id), gt(sessions.date, context.today)))
      .orderBy(sessions.date)
      .limit(1),
  );
}

export async function seedSessions(context: SeedContext, { clubs }: SeedData): Promise<void> {
  const { danceStudio, swimSchool, chessClub } = clubs;
  await context.database.insert(holidays).values({
    clubId: danceStudio.id,
    startDate: addDays(context.today, 45),
    endDate: addDays(context.today, 51),
    reason: 'Ремонт зали',
    createdAt: context.clock.getNow(),
  });
  await generatePastSessions(context, [danceStudio, swimSchool, chessClub]);
  await extendSessionHorizons(context);

  const swimSession = await getNextSession(context, getSeedGroup(swimSchool, 'Дельфіни'));
  await context.database
    .update(sessions)
    .set({ status: 'cancelled', cancelReason: 'Санітарний день у басейні' })
    .where(eq(sessions.id, swimSession.id));
  const danceSession = await getNextSession(context, getSeedGroup(danceStudio, 'Юніори'));
  await context.database
    .update(sessions)
    .set({
      originalStartsAt: danceSession.startsAt,
      startsAt: convertToInstant(danceSession.date, '15:45', DEFAULT_TIME_ZONE),
    })
    .where(eq(sessions.id, danceSession.id));
}
