import { defineRoute, type Route } from './defineRoute.js';
import { requireClubCoach } from '../policies/clubs.js';
import { requireInvitationManager, requireInviter } from '../policies/invitations.js';
import { requireParticipantAccess } from '../policies/participants.js';
import { allowSignedInUser } from '../policies/users.js';
import { idParamsSchema } from '../schemas/common.js';
import { invitableStudentListSchema } from '../schemas/invitableStudents.js';
import {
  acceptInvitationInputSchema,
  createdInvitationSchema,
  invitationListSchema,
  invitationPreviewQuerySchema,
  invitationPreviewSchema,
  invitationsQuerySchema,
  invitationTargetSchema,
} from '../schemas/invitations.js';
import { listInvitableStudents } from '../services/invitations/invitableStudents.js';
import {
  acceptInvitation,
  previewInvitation,
} from '../services/invitations/invitationAcceptance.js';
import {
  createInvitation,
  listInvitations,
  revokeInvitation,
} from '../services/invitations/invitations.js';

/** Shared by every route that takes a code. */
const CODE_ATTEMPT_LIMIT = { name: 'invitation_code', maxRequestCount: 30, windowSeconds: 900 };

export const invitationRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/invitations',
    operationId: 'createInvitation',
    summary: 'Create a single-use code for a student’s family, a second guardian or a coach',
    body: invitationTargetSchema,
    response: createdInvitationSchema,
    status: 201,
    rateLimit: { name: 'create_invitation', maxRequestCount: 500, windowSeconds: 3_600 },
    authorize: (context, { body }) => requireInviter(context, body),
    handle: (context, { body }) => createInvitation(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/invitations',
    operationId: 'listInvitations',
    summary: 'List a target’s usable invitations',
    query: invitationsQuerySchema,
    response: invitationListSchema,
    authorize: (context, { query }) => requireInviter(context, query),
    handle: (context, { query }) => listInvitations(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/invitations/preview',
    operationId: 'previewInvitation',
    summary: 'Show what a code invites to, without using it',
    query: invitationPreviewQuerySchema,
    response: invitationPreviewSchema,
    rateLimit: CODE_ATTEMPT_LIMIT,
    authorize: allowSignedInUser,
    handle: (context, { query }) => previewInvitation(context, query.code),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/accept',
    operationId: 'acceptInvitation',
    summary: 'Use a code. It can add a role, so refresh the access token afterwards',
    body: acceptInvitationInputSchema,
    rateLimit: CODE_ATTEMPT_LIMIT,
    authorize: (context, { body }) =>
      body.claim?.participantId
        ? requireParticipantAccess(context, body.claim.participantId)
        : allowSignedInUser(),
    handle: (context, { body }) => acceptInvitation(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/invitations/:id',
    operationId: 'revokeInvitation',
    summary: 'Revoke an invitation',
    params: idParamsSchema,
    authorize: (context, { params }) => requireInvitationManager(context, params.id),
    handle: (context, { params }) => revokeInvitation(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/invitable-students',
    operationId: 'listInvitableStudents',
    summary: 'List the current students whose family has no account yet',
    params: idParamsSchema,
    response: invitableStudentListSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => listInvitableStudents(context, params.id),
  }),
];
