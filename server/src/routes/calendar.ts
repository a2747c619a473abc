import type { Route } from './defineRoute.js';

export const calendarRoutes: Route[] = [];
