import type { Route } from './defineRoute.js';

export const attendanceRoutes: Route[] = [];
