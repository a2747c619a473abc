import type { HttpHandler } from 'msw';

export const attendanceHandlers: HttpHandler[] = [];
