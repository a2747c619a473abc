import { definePublicRoute, type Route } from './defineRoute.js';
import {
  clubListingPageSchema,
  clubListQuerySchema,
  clubMapQuerySchema,
  clubMapSchema,
} from '../schemas/discover.js';
import { getClubMap } from '../services/discover/clubMap.js';
import { listClubs } from '../services/discover/clubSearch.js';

export const discoverRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/clubs',
    operationId: 'listClubs',
    summary: 'List the published clubs that match the filters, by distance or price',
    authentication: 'none',
    query: clubListQuerySchema,
    response: clubListingPageSchema,
    handle: (context, { query }) => listClubs(context, query),
  }),
  definePublicRoute({
    method: 'get',
    path: '/clubs/map',
    operationId: 'getClubMap',
    summary: 'Get the matching clubs in a box, as pins or as counted grid cells',
    authentication: 'none',
    query: clubMapQuerySchema,
    response: clubMapSchema,
    handle: (context, { query }) => getClubMap(context, query),
  }),
];
