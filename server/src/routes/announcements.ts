import { defineRoute, type Route } from './defineRoute.js';
import { requireAnnouncementCoach, requireClubCoach } from '../policies/clubs.js';
import { allowSignedInUser } from '../policies/users.js';
import {
  announcementAudienceListSchema,
  announcementPageSchema,
  announcementQuerySchema,
  announcementSchema,
  createAnnouncementSchema,
} from '../schemas/announcements.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createAnnouncement,
  deleteAnnouncement,
  listAnnouncements,
} from '../services/announcements/announcements.js';
import { listAudiences } from '../services/announcements/audiences.js';

export const announcementRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/announcements',
    operationId: 'listAnnouncements',
    summary: 'List the announcements that the user may read, newest first',
    query: announcementQuerySchema,
    response: announcementPageSchema,
    authorize: allowSignedInUser,
    handle: (context, { query }) => listAnnouncements(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/announcements',
    operationId: 'createAnnouncement',
    summary: 'Post an announcement to a group or the whole club',
    body: createAnnouncementSchema,
    response: announcementSchema,
    status: 201,
    rateLimit: { name: 'create_announcement', maxRequestCount: 60, windowSeconds: 3_600 },
    authorize: (context, { body }) => requireClubCoach(context, body.clubId),
    handle: (context, { body }) => createAnnouncement(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/announcements/:id',
    operationId: 'deleteAnnouncement',
    summary: 'Delete an announcement, also from inboxes',
    params: idParamsSchema,
    authorize: (context, { params }) => requireAnnouncementCoach(context, params.id),
    handle: (context, { params }) => deleteAnnouncement(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/announcement-audiences',
    operationId: 'listAnnouncementAudiences',
    summary: 'List the club and its groups with the number of students an announcement reaches',
    params: idParamsSchema,
    response: announcementAudienceListSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => listAudiences(context, params.id),
  }),
];
