import type { Route } from './defineRoute.js';

export const membershipRoutes: Route[] = [];
