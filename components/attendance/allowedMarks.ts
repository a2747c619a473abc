import type { AttendanceMark, SheetSession } from '@/api/generated/api.schemas';
import { getToday } from '@/utils/dates';

/** The server enforces the same rule. The app needs it too, because a sheet works offline. */
export function isMarkAllowed(session: SheetSession, mark: AttendanceMark): boolean {
  if (session.status === 'cancelled') return false;
  return mark === 'excused' || session.date <= getToday(session.timeZone);
}
