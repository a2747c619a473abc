import type { Route } from './defineRoute.js';

export const applicationRoutes: Route[] = [];
