import type { HttpHandler } from 'msw';

export const lessonHandlers: HttpHandler[] = [];
