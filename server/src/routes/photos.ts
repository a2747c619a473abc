import type { Route } from './defineRoute.js';

export const photoRoutes: Route[] = [];
