import { z } from 'zod';

import { definePublicRoute, type Route } from './defineRoute.js';
import { checkHealth } from '../services/health.js';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Answer after one database query',
    authentication: 'none',
    response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
    handle: (context) => checkHealth(context),
  }),
];
