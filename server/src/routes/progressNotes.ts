import { defineRoute, type Route } from './defineRoute.js';
import { requireMembershipCoach, requireProgressNoteCoach } from '../policies/clubs.js';
import { requireMembershipAccess } from '../policies/memberships.js';
import { requireParticipantFilterAccess } from '../policies/participants.js';
import { idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import {
  createProgressNoteInputSchema,
  familyProgressNoteQuerySchema,
  progressNotePageSchema,
  progressNoteSchema,
  updateProgressNoteInputSchema,
} from '../schemas/progressNotes.js';
import {
  createProgressNote,
  deleteProgressNote,
  updateProgressNote,
} from '../services/progressNotes/progressNoteEditing.js';
import {
  listFamilyProgressNotes,
  listProgressNotes,
} from '../services/progressNotes/progressNoteQueries.js';

export const progressNoteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/memberships/:id/progress-notes',
    operationId: 'listProgressNotes',
    summary: "List a membership's progress notes, newest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: progressNotePageSchema,
    authorize: (context, { params }) => requireMembershipAccess(context, params.id),
    handle: (context, { params, query }) => listProgressNotes(context, params.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/me/progress-notes',
    operationId: 'listFamilyProgressNotes',
    summary: "List the progress notes of the user's participants, newest first",
    query: familyProgressNoteQuerySchema,
    response: progressNotePageSchema,
    authorize: (context, { query }) => requireParticipantFilterAccess(context, query.participantId),
    handle: (context, { query }) => listFamilyProgressNotes(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/progress-notes',
    operationId: 'createProgressNote',
    summary: "Add a progress note and notify the student's guardians",
    body: createProgressNoteInputSchema,
    response: progressNoteSchema,
    status: 201,
    authorize: (context, { body }) => requireMembershipCoach(context, body.membershipId),
    handle: (context, { body }) => createProgressNote(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/progress-notes/:id',
    operationId: 'updateProgressNote',
    summary: "Replace a progress note's text",
    params: idParamsSchema,
    body: updateProgressNoteInputSchema,
    response: progressNoteSchema,
    authorize: (context, { params }) => requireProgressNoteCoach(context, params.id),
    handle: (context, { params, body }) => updateProgressNote(context, params.id, body.text),
  }),
  defineRoute({
    method: 'delete',
    path: '/progress-notes/:id',
    operationId: 'deleteProgressNote',
    summary: 'Delete a progress note',
    params: idParamsSchema,
    authorize: (context, { params }) => requireProgressNoteCoach(context, params.id),
    handle: (context, { params }) => deleteProgressNote(context, params.id),
  }),
];
