import type { Route } from './defineRoute.js';

export const coachRoutes: Route[] = [];
