import { useTranslation } from 'react-i18next';

import type { NextFamilyEntry } from '@/api/generated/api.schemas';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { addDays, getDateInZone } from '@/utils/dates';

/** Returns `Next: Dolphins, today at 17:00`. */
export function useNextEntryText(nextEntry: NextFamilyEntry | null | undefined): string {
  const { t } = useTranslation();
  const { formatDayMonth, formatRelativeDay, formatTimeWithZone } = useFormatters();
  const now = useNow();
  if (nextEntry === undefined) return formatDayMonth(getDateInZone(now));
  if (nextEntry === null) return t('schedule.family.noNext');

  const { date, startsAt, timeZone, groupName } = nextEntry;
  const isSoon = date <= addDays(getDateInZone(now, timeZone), 1);
  return t('schedule.family.next', {
    title: groupName ?? t('lessons.lesson').toLowerCase(),
    day: isSoon ? formatRelativeDay(date, timeZone).toLowerCase() : formatDayMonth(date),
    time: formatTimeWithZone(startsAt, timeZone),
  });
}
