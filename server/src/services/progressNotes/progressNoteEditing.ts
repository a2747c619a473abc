import { eq } from 'drizzle-orm';

import { getProgressNote } from './progressNoteQueries.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { progressNotes } from '../../models/progressNotes.js';
import type { CreateProgressNoteInput, ProgressNote } from '../../schemas/progressNotes.js';
import { getSingleRow } from '../../utils/queries.js';
import { lockMembership } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';

export function createProgressNote(
  userContext: UserContext,
  { membershipId, text }: CreateProgressNoteInput,
): Promise<ProgressNote> {
  return runInTransaction(userContext, async (context) => {
    const { database, clock, userId } = context;
    const { clubId } = await lockMembership(context, membershipId);
    const { id } = getSingleRow(
      await database
        .insert(progressNotes)
        .values({ clubId, membershipId, authorId: userId, text, createdAt: clock.getNow() })
        .returning({ id: progressNotes.id }),
    );
    await publishEvents(context, [{ type: 'progress_note_added', progressNoteId: id }]);
    return getProgressNote(context, id);
  });
}

export async function updateProgressNote(
  context: AppContext,
  noteId: string,
  text: string,
): Promise<ProgressNote> {
  await context.database
    .update(progressNotes)
    .set({ text, editedAt: context.clock.getNow() })
    .where(eq(progressNotes.id, noteId));
  return getProgressNote(context, noteId);
}

export async function deleteProgressNote(context: AppContext, noteId: string): Promise<void> {
  await context.database.delete(progressNotes).where(eq(progressNotes.id, noteId));
}
