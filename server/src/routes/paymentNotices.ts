import type { Route } from './defineRoute.js';

export const paymentNoticeRoutes: Route[] = [];
