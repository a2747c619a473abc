import type { Route } from './defineRoute.js';

export const signatureRoutes: Route[] = [];
