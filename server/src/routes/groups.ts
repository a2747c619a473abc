import type { Route } from './defineRoute.js';

export const groupRoutes: Route[] = [];
