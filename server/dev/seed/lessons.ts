import { eq, lt } from 'drizzle-orm';

import { createActorContext } from './actors.js';
import { setSeedClock } from './clock.js';
import type { SeedClub, SeedContext, SeedData } from './types.js';
import { individualLessons } from '../../src/models/lessons.js';
import type { MembershipRow } from '../../src/models/memberships.js';
import type { PackageTerms } from '../../src/schemas/packages.js';
import { createLessons } from '../../src/services/lessons/lessonChanges.js';
import { createPackage } from '../../src/services/lessons/packageChanges.js';
import { addDays, convertToInstant } from '../../src/utils/dates.js';

interface PackagePlan extends PackageTerms {
  /** Omitted for a package with nothing scheduled yet. */
  series?: { firstDayOffset: number; time: string; weekCount: number };
}

const MISSED_DAY_OFFSET = -5;

const TUTOR_PLANS: PackagePlan[] = [
  {
    lessonCount: 8,
    priceMinor: 360_000,
    payMode: 'perLesson',
    series: { firstDayOffset: -14, time: '14:30', weekCount: 6 },
  },
  {
    lessonCount: 8,
    priceMinor: 340_000,
    payMode: 'upfront',
    series: { firstDayOffset: -19, time: '16:00', weekCount: 8 },
  },
  {
    lessonCount: 4,
    priceMinor: 180_000,
    payMode: 'perLesson',
    series: { firstDayOffset: -7, time: '18:00', weekCount: 3 },
  },
  {
    lessonCount: 4,
    priceMinor: 180_000,
    payMode: 'upfront',
    series: { firstDayOffset: -31, time: '17:00', weekCount: 4 },
  },
  { lessonCount: 10, priceMinor: 420_000, payMode: 'perLesson' },
];

const STUDIO_PLANS: PackagePlan[] = [
  {
    lessonCount: 8,
    priceMinor: 480_000,
    payMode: 'perLesson',
    series: { firstDayOffset: -14, time: '20:45', weekCount: 8 },
  },
  { lessonCount: 4, priceMinor: 220_000, payMode: 'upfront' },
];

async function insertPackage(
  context: SeedContext,
  club: SeedClub,
  membership: MembershipRow,
  { series, ...terms }: PackagePlan,
): Promise<void> {
  const actor = createActorContext(context, club.ownerUserId);
  const firstDate = addDays(context.today, series?.firstDayOffset ?? 0);
  setSeedClock(context, addDays(firstDate, -1), '12:00');
  const { id: packageId } = await createPackage(actor, { ...terms, membershipId: membership.id });
  if (!series) return;
  const startsAt = convertToInstant(firstDate, series.time, club.timeZone);
  await createLessons(actor, { packageId, startsAt, durationMin: 45, weekCount: series.weekCount });
}

export async function seedLessons(context: SeedContext, seed: SeedData): Promise<void> {
  const { database, today } = context;
  const plansByClub = new Map([
    [seed.clubs.tutorClub, TUTOR_PLANS],
    [seed.clubs.danceStudio, STUDIO_PLANS],
  ]);
  for (const [club, plans] of plansByClub) {
    const students = seed.memberships.filter(
      ({ clubId, groupId }) => clubId === club.id && !groupId,
    );
    for (const [index, membership] of students.entries()) {
      const plan = plans[index];
      if (plan) await insertPackage(context, club, membership, plan);
    }
  }
  await database
    .update(individualLessons)
    .set({ status: 'held' })
    .where(lt(individualLessons.date, today));
  await database
    .update(individualLessons)
    .set({ status: 'missed' })
    .where(eq(individualLessons.date, addDays(today, MISSED_DAY_OFFSET)));
}
