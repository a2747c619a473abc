import type { Route } from './defineRoute.js';

export const placeRoutes: Route[] = [];
