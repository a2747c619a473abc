import { eq } from 'drizzle-orm';
import type { TFunction } from 'i18next';
import { ICalCalendar, type ICalEventData, ICalEventStatus } from 'ical-generator';

import type { AppContext } from '../../config/context.js';
import { getTranslator } from '../../locales/index.js';
import { calendarSubscriptions } from '../../models/calendar.js';
import { users } from '../../models/users.js';
import type { FileResponse } from '../../schemas/files.js';
import type { FamilyEntry } from '../../schemas/schedule.js';
import { addDays, getDateInZone } from '../../utils/dates.js';
import { AppError } from '../../utils/errors.js';
import { type CoachEntry, listCoachEntries } from '../schedule/coachEntries.js';
import { getEntryEnd } from '../schedule/entryRules.js';
import { listFamilyEntries } from '../schedule/familySchedule.js';

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 365;
const REFRESH_INTERVAL_SECONDS = 60 * 60;

/** Returns one entry for each session or lesson, titled with every participant who attends it. */
function mergeEntries(
  coachEntries: CoachEntry[],
  familyEntries: FamilyEntry[],
  t: TFunction,
): CoachEntry[] {
  const entriesById = new Map<string, CoachEntry>();
  for (const entry of familyEntries) {
    const siblingEntry = entriesById.get(entry.id);
    const title = siblingEntry
      ? `${siblingEntry.title}, ${entry.participantName}`
      : `${entry.groupName ?? t('schedule.calendar.lesson')} · ${entry.participantName}`;
    entriesById.set(entry.id, { ...entry, title });
  }
  return [...entriesById.values(), ...coachEntries.filter(({ id }) => !entriesById.has(id))];
}

function createEvent(entry: CoachEntry, now: Date, t: TFunction): ICalEventData {
  const isCancelled = entry.status === 'cancelled';
  return {
    id: entry.id,
    stamp: now,
    start: entry.startsAt,
    end: getEntryEnd(entry),
    // Some calendar apps display a cancelled event like any other, so the title says it too.
    summary: isCancelled ? t('schedule.calendar.cancelled', { title: entry.title }) : entry.title,
    description: [entry.clubName, entry.cancelReason].filter(Boolean).join('\n'),
    location: entry.address || null,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
}

export async function createCalendarFeed(
  context: AppContext,
  token: string,
): Promise<FileResponse> {
  const [user] = await context.database
    .select({ id: users.id, language: users.language })
    .from(calendarSubscriptions)
    .innerJoin(users, eq(users.id, calendarSubscriptions.userId))
    .where(eq(calendarSubscriptions.token, token));
  if (!user) throw new AppError(404, 'not_found', 'No calendar subscription has this token');

  const now = context.clock.getNow();
  const today = getDateInZone(now, 'UTC');
  const range = {
    startDate: addDays(today, -PAST_DAY_COUNT),
    endDate: addDays(today, FUTURE_DAY_COUNT),
  };
  const t = getTranslator(user.language);
  const entries = mergeEntries(
    await listCoachEntries(context, user.id, range),
    await listFamilyEntries(context, user.id, range),
    t,
  );
  const calendar = new ICalCalendar({
    name: t('schedule.calendar.name'),
    prodId: { company: 'Gurtok', product: 'Schedule' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: entries.map((entry) => createEvent(entry, now, t)),
  });
  return { fileName: 'gurtok.ics', content: Buffer.from(calendar.toString()) };
}
