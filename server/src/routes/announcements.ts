import type { Route } from './defineRoute.js';

export const announcementRoutes: Route[] = [];
