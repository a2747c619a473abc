import type { Route } from './defineRoute.js';

export const notificationRoutes: Route[] = [];
