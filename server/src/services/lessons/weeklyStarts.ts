import { addDays, convertToInstant, getDateInZone, getTimeInZone } from '../../utils/dates.js';

interface LessonStart {
  date: string;
  startsAt: Date;
}

/** Lists one start a week from `startsAt`, at the same wall-clock time in `timeZone`. */
export function listWeeklyStarts(
  { startsAt, weekCount }: { startsAt: Date; weekCount: number },
  timeZone: string,
): LessonStart[] {
  const firstDate = getDateInZone(startsAt, timeZone);
  const time = getTimeInZone(startsAt, timeZone);
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const date = addDays(firstDate, weekIndex * 7);
    return { date, startsAt: weekIndex === 0 ? startsAt : convertToInstant(date, time, timeZone) };
  });
}
