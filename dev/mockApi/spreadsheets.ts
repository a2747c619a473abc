import type { HttpHandler } from 'msw';

export const spreadsheetHandlers: HttpHandler[] = [];
