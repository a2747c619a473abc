import { eq, inArray } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { type ScheduleSlotRow, scheduleSlots } from '../../models/groups.js';
import { sessions } from '../../models/sessions.js';
import type { ScheduleSlotInput } from '../../schemas/groups.js';
import { RuleError } from '../../utils/errors.js';
import { lockMatchingSessions } from '../locks.js';

type SlotPredicate = (first: ScheduleSlotInput, second: ScheduleSlotInput) => boolean;

const hasSameWeekday: SlotPredicate = (first, second) => first.weekday === second.weekday;
const hasSameStart: SlotPredicate = (first, second) =>
  hasSameWeekday(first, second) && first.startTime === second.startTime;
const hasOverlap: SlotPredicate = (first, second) =>
  hasSameWeekday(first, second) &&
  getStartMinute(first) < getStartMinute(second) + second.durationMin &&
  getStartMinute(second) < getStartMinute(first) + first.durationMin;

function getStartMinute({ startTime }: ScheduleSlotInput): number {
  return Number(startTime.slice(0, 2)) * 60 + Number(startTime.slice(3));
}

function assertNoOverlap(slots: ScheduleSlotInput[]): void {
  for (const [index, slot] of slots.entries()) {
    if (slots.slice(0, index).some((previousSlot) => hasOverlap(previousSlot, slot))) {
      throw new RuleError('slot_overlap', `slots[${index}] overlaps a preceding slot`, {
        field: `slots.${index}.startTime`,
      });
    }
  }
}

/**
 * Pairs each slot with the row that it updates: by `id`, then by start, then by weekday. Sessions
 * are keyed by slot id, so reusing a row keeps its cancelled and moved sessions.
 */
function matchSlotRows(
  slots: ScheduleSlotInput[],
  rows: ScheduleSlotRow[],
): { rowsBySlot: Map<ScheduleSlotInput, ScheduleSlotRow>; unmatchedRows: ScheduleSlotRow[] } {
  const rowsBySlot = new Map<ScheduleSlotInput, ScheduleSlotRow>();
  let unmatchedRows = rows;
  const predicates: SlotPredicate[] = [
    (slot, row) => slot.id === row.id,
    (slot, row) => !slot.id && hasSameStart(slot, row),
    (slot, row) => !slot.id && hasSameWeekday(slot, row),
  ];
  for (const isMatch of predicates) {
    for (const slot of slots.filter((candidate) => !rowsBySlot.has(candidate))) {
      const matchedRow = unmatchedRows.find((row) => isMatch(slot, row));
      if (!matchedRow) continue;
      rowsBySlot.set(slot, matchedRow);
      unmatchedRows = unmatchedRows.filter((row) => row !== matchedRow);
    }
  }
  return { rowsBySlot, unmatchedRows };
}

/** Makes `slots` the schedule of a locked group. Returns whether any row changed. */
export async function saveSlots(
  context: AppContext,
  groupId: string,
  slots: ScheduleSlotInput[],
): Promise<boolean> {
  const { database } = context;
  assertNoOverlap(slots);
  const rows = await database
    .select()
    .from(scheduleSlots)
    .where(eq(scheduleSlots.groupId, groupId))
    .orderBy(scheduleSlots.startTime);
  const { rowsBySlot, unmatchedRows } = matchSlotRows(slots, rows);

  const deletedIds = unmatchedRows.map((row) => row.id);
  if (deletedIds.length > 0) {
    // The foreign key's `set null` would lock the slots' sessions in an arbitrary order.
    await lockMatchingSessions(context, eq(sessions.groupId, groupId));
    await database.delete(scheduleSlots).where(inArray(scheduleSlots.id, deletedIds));
  }
  let hasChanged = deletedIds.length > 0;

  for (const slot of slots) {
    const row = rowsBySlot.get(slot);
    const { id, ...values } = slot;
    if (id && !row) {
      throw new RuleError('slot_outdated', `slotId=${id} is repeated or not in groupId=${groupId}`);
    }
    if (row && hasSameStart(slot, row) && slot.durationMin === row.durationMin) continue;
    await database
      .insert(scheduleSlots)
      .values({ ...values, id: row?.id, groupId })
      .onConflictDoUpdate({ target: scheduleSlots.id, set: values });
    hasChanged = true;
  }
  return hasChanged;
}
