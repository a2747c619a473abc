import type { Route } from './defineRoute.js';

export const scheduleRoutes: Route[] = [];
