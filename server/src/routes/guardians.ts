import type { Route } from './defineRoute.js';

export const guardianRoutes: Route[] = [];
