import { definePublicRoute, defineRoute, type Route } from './defineRoute.js';
import { allowSignedInUser } from '../policies/users.js';
import { calendarFeedParamsSchema, calendarSubscriptionSchema } from '../schemas/calendar.js';
import { fileResponseSchema } from '../schemas/files.js';
import { createCalendarFeed } from '../services/calendar/calendarFeed.js';
import {
  CALENDAR_FEED_PATH,
  deleteCalendarSubscription,
  getCalendarSubscription,
  resetCalendarSubscription,
} from '../services/calendar/subscriptions.js';

export const calendarRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/calendar',
    operationId: 'getCalendarSubscription',
    summary: "Get the URL of the caller's calendar feed",
    response: calendarSubscriptionSchema,
    authorize: allowSignedInUser,
    handle: (context) => getCalendarSubscription(context),
  }),
  defineRoute({
    method: 'post',
    path: '/me/calendar',
    operationId: 'resetCalendarSubscription',
    summary: 'Create a calendar feed URL and revoke the previous one',
    response: calendarSubscriptionSchema,
    status: 201,
    authorize: allowSignedInUser,
    handle: (context) => resetCalendarSubscription(context),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/calendar',
    operationId: 'deleteCalendarSubscription',
    summary: 'Revoke the calendar feed URL',
    authorize: allowSignedInUser,
    handle: (context) => deleteCalendarSubscription(context, context.userId),
  }),
  definePublicRoute({
    method: 'get',
    path: CALENDAR_FEED_PATH,
    operationId: 'getCalendarFeed',
    summary: 'Download the iCalendar feed that the token identifies',
    authentication: 'none',
    params: calendarFeedParamsSchema,
    response: fileResponseSchema,
    handle: (context, { params }) => createCalendarFeed(context, params.token),
  }),
];
