import { type AppContext, runInTransaction } from '../../src/config/context.js';
import { users } from '../../src/models/users.js';
import { refreshClubListings } from '../../src/services/discover/clubListings.js';
import {
  addMonths,
  DEFAULT_TIME_ZONE,
  getDateInZone,
  getMonthStart,
} from '../../src/utils/dates.js';
import { FakeClock } from '../FakeClock.js';
import { seedAccounts } from './accounts.js';
import { seedApplications } from './applications.js';
import { seedAttendance } from './attendance.js';
import { seedClubs } from './clubs.js';
import { seedFinance } from './finance.js';
import { seedLessons } from './lessons.js';
import { seedMembers } from './members.js';
import { seedNotifications } from './notifications.js';
import { seedPasses } from './passes.js';
import { seedPhotos } from './photos.js';
import { seedSessions } from './sessions.js';
import type { SeedContext, SeedData } from './types.js';

const HISTORY_MONTH_COUNT = 5;

/** Each step builds on the rows of those before it. */
const SEED_STEPS = [
  seedPhotos,
  seedSessions,
  seedApplications,
  seedPasses,
  seedAttendance,
  seedLessons,
  seedFinance,
  seedNotifications,
];

async function seedBaseData(context: SeedContext): Promise<SeedData> {
  context.clock.setNow(addMonths(context.historyStartDate, -1));
  const accounts = await seedAccounts(context);
  const clubs = await seedClubs(context, accounts);
  return { accounts, clubs, ...(await seedMembers(context, accounts, clubs)) };
}

/** Loads sample data dated relative to today, unless the database already has a user. */
export async function seedEmptyDatabase(appContext: AppContext): Promise<void> {
  if ((await appContext.database.$count(users)) > 0) return;
  const now = appContext.clock.getNow();
  const today = getDateInZone(now, DEFAULT_TIME_ZONE);
  const historyStartDate = addMonths(getMonthStart(today), -HISTORY_MONTH_COUNT);

  await runInTransaction(
    { ...appContext, clock: new FakeClock(now), today, historyStartDate },
    async (context) => {
      const seed = await seedBaseData(context);
      for (const runStep of SEED_STEPS) {
        context.clock.setNow(now);
        await runStep(context, seed);
      }
      await refreshClubListings(
        context,
        seed.clubs.all.map((club) => club.id),
      );
    },
  );
}
