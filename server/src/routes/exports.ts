import type { Route } from './defineRoute.js';

export const exportRoutes: Route[] = [];
