import type { Route } from './defineRoute.js';

export const packageRoutes: Route[] = [];
