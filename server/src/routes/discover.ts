import type { Route } from './defineRoute.js';

export const discoverRoutes: Route[] = [];
