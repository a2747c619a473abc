import type { Route } from './defineRoute.js';

export const sessionRoutes: Route[] = [];
