import type { Route } from './defineRoute.js';

export const financeRoutes: Route[] = [];
