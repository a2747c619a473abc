import type { Route } from './defineRoute.js';

export const chargeRoutes: Route[] = [];
