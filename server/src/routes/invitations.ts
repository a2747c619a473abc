import type { Route } from './defineRoute.js';

export const invitationRoutes: Route[] = [];
