import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';

import type { AppContext, UserContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { progressNotes } from '../../models/progressNotes.js';
import { users } from '../../models/users.js';
import type { ProgressNote } from '../../schemas/progressNotes.js';
import { NotFoundError } from '../../utils/errors.js';
import { createSequencePage, type Page, PAGE_SIZE } from '../../utils/pagination.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { isFamilyMembership, isRequestedMembership } from '../students/membershipScopes.js';

type NoteReader = (
  context: AppContext,
  placeholderValues: Record<string, string | null>,
  cursor?: number,
) => Promise<Page<ProgressNote>>;

function defineNoteReader(statementName: string, condition: SQL): NoteReader {
  const getNotesQuery = definePreparedQuery((database) =>
    database
      .select({
        id: progressNotes.id,
        sequenceNumber: progressNotes.sequenceNumber,
        membershipId: progressNotes.membershipId,
        participantName: participants.name,
        clubName: clubs.name,
        authorId: progressNotes.authorId,
        authorName: users.displayName,
        text: progressNotes.text,
        createdAt: progressNotes.createdAt,
        editedAt: progressNotes.editedAt,
      })
      .from(progressNotes)
      .innerJoin(memberships, eq(memberships.id, progressNotes.membershipId))
      .innerJoin(participants, eq(participants.id, memberships.participantId))
      .innerJoin(clubs, eq(clubs.id, progressNotes.clubId))
      .leftJoin(users, eq(users.id, progressNotes.authorId))
      .where(and(condition, lt(progressNotes.sequenceNumber, sql.placeholder('cursor'))))
      .orderBy(desc(progressNotes.sequenceNumber))
      .limit(PAGE_SIZE + 1)
      .prepare(statementName),
  );
  return async ({ database }, placeholderValues, cursor = Number.MAX_SAFE_INTEGER) =>
    createSequencePage(await getNotesQuery(database).execute({ ...placeholderValues, cursor }));
}

const readNotesById = defineNoteReader(
  'get_progress_note',
  eq(progressNotes.id, sql.placeholder('noteId')),
);
const readMembershipNotes = defineNoteReader(
  'list_membership_progress_notes',
  isRequestedMembership,
);
const readFamilyNotes = defineNoteReader('list_family_progress_notes', isFamilyMembership);

export async function getProgressNote(context: AppContext, noteId: string): Promise<ProgressNote> {
  const [note] = (await readNotesById(context, { noteId })).items;
  if (!note) throw new NotFoundError('progress note', noteId);
  return note;
}

export function listProgressNotes(
  context: AppContext,
  membershipId: string,
  cursor?: number,
): Promise<Page<ProgressNote>> {
  return readMembershipNotes(context, { membershipId }, cursor);
}

export function listFamilyProgressNotes(
  context: UserContext,
  { participantId, cursor }: { participantId?: string; cursor?: number },
): Promise<Page<ProgressNote>> {
  return readFamilyNotes(
    context,
    { userId: context.userId, participantId: participantId ?? null },
    cursor,
  );
}
