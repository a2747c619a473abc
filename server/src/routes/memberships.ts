import { defineRoute, type Route } from './defineRoute.js';
import { requireClubCoach, requireGroupCoach, requireMembershipCoach } from '../policies/clubs.js';
import { requireMembershipAccess } from '../policies/memberships.js';
import { allowSignedInUser } from '../policies/users.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  addStudentInputSchema,
  createMembershipInputSchema,
  firstChargePreviewSchema,
  firstChargeQuerySchema,
  formerStudentsQuerySchema,
  membershipDetailsSchema,
  membershipListSchema,
  membershipPageSchema,
  membershipSchema,
  unclaimedStudentInputSchema,
  updateMembershipInputSchema,
} from '../schemas/memberships.js';
import { calculateProratedCharge } from '../services/finance/proration.js';
import { addStudent, createMembership } from '../services/memberships/coachEnrollment.js';
import { updateMembership } from '../services/memberships/membershipChanges.js';
import {
  getMembershipDetails,
  listFormerStudents,
  listMyMemberships,
} from '../services/memberships/membershipQueries.js';
import { updateUnclaimedStudent } from '../services/memberships/unclaimedStudents.js';

export const membershipRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/memberships',
    operationId: 'listMyMemberships',
    summary: 'List the family’s memberships, ended ones last',
    response: membershipListSchema,
    authorize: allowSignedInUser,
    handle: (context) => listMyMemberships(context),
  }),
  defineRoute({
    method: 'post',
    path: '/students',
    operationId: 'addStudent',
    summary: 'Add a student without an account to a group or to individual lessons',
    body: addStudentInputSchema,
    response: membershipSchema,
    status: 201,
    authorize: (context, { body }) => requireClubCoach(context, body.clubId),
    handle: (context, { body }) => addStudent(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/memberships',
    operationId: 'createMembership',
    summary: 'Add a student of the club to another group or to individual lessons',
    body: createMembershipInputSchema,
    response: membershipSchema,
    status: 201,
    authorize: (context, { body }) => requireClubCoach(context, body.clubId),
    handle: (context, { body }) => createMembership(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/memberships/:id',
    operationId: 'getMembership',
    summary: 'Get a membership',
    params: idParamsSchema,
    response: membershipDetailsSchema,
    authorize: (context, { params }) => requireMembershipAccess(context, params.id),
    handle: (context, { params }) => getMembershipDetails(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/memberships/:id',
    operationId: 'updateMembership',
    summary: 'Pause, resume, transfer or end a membership. A guardian can only end it',
    params: idParamsSchema,
    body: updateMembershipInputSchema,
    response: membershipSchema,
    authorize: (context, { params, body }) =>
      body.status === 'left'
        ? requireMembershipAccess(context, params.id)
        : requireMembershipCoach(context, params.id),
    handle: (context, { params, body }) => updateMembership(context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/memberships/:id/participant',
    operationId: 'updateUnclaimedStudent',
    summary: 'Correct the details of a student without an account',
    params: idParamsSchema,
    body: unclaimedStudentInputSchema,
    response: membershipSchema,
    authorize: (context, { params }) => requireMembershipCoach(context, params.id),
    handle: (context, { params, body }) => updateUnclaimedStudent(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/former-students',
    operationId: 'listFormerStudents',
    summary: 'List a club’s ended memberships, the most recent first',
    params: idParamsSchema,
    query: formerStudentsQuerySchema,
    response: membershipPageSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, query }) => listFormerStudents(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/groups/:id/first-charge',
    operationId: 'previewFirstCharge',
    summary: 'Get the prorated charge for a student who joins a group on a date',
    params: idParamsSchema,
    query: firstChargeQuerySchema,
    response: firstChargePreviewSchema,
    authorize: async (context, { params, query }) => {
      await requireGroupCoach(context, params.id);
      if (query.membershipId) await requireMembershipCoach(context, query.membershipId);
    },
    handle: async (context, { params, query }) => ({
      firstChargeOffer: await calculateProratedCharge(context, { groupId: params.id, ...query }),
    }),
  }),
];
