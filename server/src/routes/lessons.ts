import type { Route } from './defineRoute.js';

export const lessonRoutes: Route[] = [];
