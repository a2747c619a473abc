import { defineRoute, type Route } from './defineRoute.js';
import { requireMembershipCoach, requirePackageCoach } from '../policies/clubs.js';
import { requireMembershipAccess } from '../policies/memberships.js';
import { allowSignedInUser } from '../policies/users.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createPackageInputSchema,
  packageListSchema,
  packagePreviewSchema,
  packageSchema,
  packageTermsQuerySchema,
} from '../schemas/packages.js';
import { previewPackageCharges } from '../services/lessons/lessonCharges.js';
import { listPackages } from '../services/lessons/lessonQueries.js';
import { cancelPackage, createPackage } from '../services/lessons/packageChanges.js';

export const packageRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/memberships/:id/packages',
    operationId: 'listPackages',
    summary: "List a student's packages with their lessons",
    params: idParamsSchema,
    response: packageListSchema,
    authorize: (context, { params }) => requireMembershipAccess(context, params.id),
    handle: (context, { params }) => listPackages(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/packages/preview',
    operationId: 'previewPackage',
    summary: 'Calculate the charges of a package',
    query: packageTermsQuerySchema,
    response: packagePreviewSchema,
    authorize: allowSignedInUser,
    handle: (_context, { query }) => Promise.resolve(previewPackageCharges(query)),
  }),
  defineRoute({
    method: 'post',
    path: '/packages',
    operationId: 'createPackage',
    summary: 'Sell a package of individual lessons',
    body: createPackageInputSchema,
    response: packageSchema,
    status: 201,
    authorize: (context, { body }) => requireMembershipCoach(context, body.membershipId),
    handle: (context, { body }) => createPackage(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/packages/:id/cancel',
    operationId: 'cancelPackage',
    summary: 'Cancel a package and its planned lessons',
    params: idParamsSchema,
    response: packageSchema,
    authorize: (context, { params }) => requirePackageCoach(context, params.id),
    handle: (context, { params }) => cancelPackage(context, params.id),
  }),
];
