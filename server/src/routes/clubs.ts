import type { Route } from './defineRoute.js';

export const clubRoutes: Route[] = [];
