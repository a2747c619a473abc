import type { Route } from './defineRoute.js';

export const importRoutes: Route[] = [];
