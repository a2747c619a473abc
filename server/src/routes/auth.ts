import type { Route } from './defineRoute.js';

export const authRoutes: Route[] = [];
