import type { Route } from './defineRoute.js';

export const paymentRoutes: Route[] = [];
