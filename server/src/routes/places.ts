import { definePublicRoute, type Route } from './defineRoute.js';
import { placeListSchema, placeQuerySchema } from '../schemas/places.js';
import { searchPlaces } from '../services/places/placeSearch.js';

export const placeRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/places',
    operationId: 'searchPlaces',
    summary: 'Search cities and streets as the user types',
    authentication: 'none',
    query: placeQuerySchema,
    response: placeListSchema,
    handle: (context, { query }) => searchPlaces(context, query),
  }),
];
