import type { Route } from './defineRoute.js';

export const passRoutes: Route[] = [];
