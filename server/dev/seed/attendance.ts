import { and, eq, lt, ne } from 'drizzle-orm';

import { createActorContext } from './actors.js';
import { setSeedClock } from './clock.js';
import { getSeedMembership } from './lookups.js';
import type { SeedContext, SeedData } from './types.js';
import { clubs } from '../../src/models/clubs.js';
import { sessions } from '../../src/models/sessions.js';
import type { MarkInput } from '../../src/schemas/attendance.js';
import { recordAttendance } from '../../src/services/attendance/recordAttendance.js';
import { sheetMembers } from '../../src/services/attendance/sheetMembers.js';
import { createProgressNote } from '../../src/services/progressNotes/progressNoteEditing.js';
import { addDays, countDaysBetween } from '../../src/utils/dates.js';

const ABSENCE_RUN_DAYS = 14;

/** One student in 13 is absent for the last `ABSENCE_RUN_DAYS`; the others miss 2 sessions in 13. */
function chooseMark(studentIndex: number, daysAgo: number): MarkInput['mark'] {
  if (studentIndex % 13 === 9 && daysAgo <= ABSENCE_RUN_DAYS) return 'absent';
  const remainder = (studentIndex * 5 + daysAgo) % 13;
  if (remainder === 4) return 'absent';
  return remainder === 9 ? 'excused' : 'present';
}

/** Marks every past session except the dance studio's latest. */
async function seedMarks(context: SeedContext, seed: SeedData): Promise<void> {
  const visits = await context.database
    .select({
      sessionId: sessions.id,
      membershipId: sheetMembers.membershipId,
      date: sessions.date,
      markedAt: sessions.startsAt,
      ownerUserId: clubs.ownerUserId,
    })
    .from(sessions)
    .innerJoin(clubs, eq(clubs.id, sessions.clubId))
    .crossJoinLateral(sheetMembers)
    .where(and(lt(sessions.date, context.today), ne(sessions.status, 'cancelled')))
    .orderBy(sessions.startsAt);
  const unmarkedVisit = visits.findLast(
    ({ ownerUserId }) => ownerUserId === seed.accounts.owner.id,
  );

  const batches = new Map<string, { ownerUserId: string; date: string; marks: MarkInput[] }>();
  for (const { ownerUserId, date, ...visit } of visits) {
    if (visit.sessionId === unmarkedVisit?.sessionId) continue;
    const studentIndex = seed.memberships.findIndex(({ id }) => id === visit.membershipId);
    const batchKey = `${ownerUserId}:${date}`;
    const batch = batches.get(batchKey) ?? { ownerUserId, date, marks: [] };
    batch.marks.push({
      ...visit,
      mark: chooseMark(studentIndex, countDaysBetween(date, context.today)),
    });
    batches.set(batchKey, batch);
  }

  for (const { ownerUserId, date, marks } of batches.values()) {
    setSeedClock(context, date, '21:00');
    await recordAttendance(createActorContext(context, ownerUserId), marks);
  }
}

async function seedProgressNotes(context: SeedContext, seed: SeedData): Promise<void> {
  const { sofia, marko, adultStudent } = seed;
  const { danceStudio, tutorClub, swimSchool, chessClub } = seed.clubs;
  const notes = [
    [
      33,
      danceStudio,
      sofia,
      'Софія добре тримає ритм. Удома варто щодня 10 хвилин робити розтяжку.',
    ],
    [24, swimSchool, marko, 'Марко більше не боїться занурюватися. Вчимо видих у воду.'],
    [
      19,
      danceStudio,
      adultStudent,
      'Базові кроки вже впевнені. Далі працюємо над руками й поставою.',
    ],
    [
      12,
      tutorClub,
      sofia,
      'Домашні завдання виконує самостійно. Наступного разу повторимо пройдене.',
    ],
    [8, chessClub, marko, 'Розв’язує задачі на мат в один хід. Готуємося до першого турніру.'],
    [5, danceStudio, adultStudent, 'Зв’язка вивчена повністю, можна додавати темп.'],
    [4, swimSchool, marko, 'Сьогодні вперше проплив 25 метрів без дошки!'],
    [
      2,
      danceStudio,
      sofia,
      'Вийшов подвійний пірует! Ставимо Софію в першу лінію на звітний концерт.',
    ],
  ] as const;

  for (const [daysAgo, club, participant, text] of notes) {
    const membership = getSeedMembership(seed, club, participant);
    setSeedClock(context, addDays(context.today, -daysAgo), '21:00');
    await createProgressNote(createActorContext(context, club.ownerUserId), {
      membershipId: membership.id,
      text,
    });
  }
}

export async function seedAttendance(context: SeedContext, seed: SeedData): Promise<void> {
  await seedMarks(context, seed);
  await seedProgressNotes(context, seed);
}
