import type { Route } from './defineRoute.js';

export const absenceNoticeRoutes: Route[] = [];
