import type { Route } from './defineRoute.js';

export const participantRoutes: Route[] = [];
