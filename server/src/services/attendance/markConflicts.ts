import type { AttendanceRow } from '../../models/attendance.js';
import type { MarkInput } from '../../schemas/attendance.js';

export type MarkVersion = Pick<AttendanceRow, 'mark' | 'markedAt' | 'futureTimestamps'>;

const MAX_FUTURE_TIMESTAMP_COUNT = 100;

export function isReplay(input: MarkInput, storedVersion: MarkVersion): boolean {
  return [storedVersion.markedAt, ...storedVersion.futureTimestamps].some(
    (timestamp) => timestamp.getTime() === input.markedAt.getTime(),
  );
}

/**
 * Returns the version that replaces `storedVersion`, or undefined when `input` is a replay or older.
 * A future `markedAt` counts as `now`. It is recorded, because its replay would otherwise count as
 * a later time and undo the corrections made in between.
 */
export function getNextVersion(
  input: MarkInput,
  storedVersion: MarkVersion | null,
  now: Date,
): MarkVersion | undefined {
  if (storedVersion && isReplay(input, storedVersion)) return undefined;

  const { mark, markedAt } = input;
  const futureTimestamps = storedVersion?.futureTimestamps ?? [];
  if (markedAt > now) {
    return {
      mark,
      markedAt: now,
      futureTimestamps: [...futureTimestamps, markedAt].slice(-MAX_FUTURE_TIMESTAMP_COUNT),
    };
  }
  if (storedVersion && markedAt < storedVersion.markedAt) return undefined;
  return { mark, markedAt, futureTimestamps };
}
