import type { Route } from './defineRoute.js';

export const passTypeRoutes: Route[] = [];
