import type { Route } from './defineRoute.js';

export const studentRoutes: Route[] = [];
