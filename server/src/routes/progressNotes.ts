import type { Route } from './defineRoute.js';

export const progressNoteRoutes: Route[] = [];
