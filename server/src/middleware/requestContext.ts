import type { Request } from 'express';

import type { AppContext, RequestContext, UserContext } from '../config/context.js';
import { type Language, LANGUAGES } from '../locales/index.js';
import { verifyAccessToken } from '../services/auth/accessTokens.js';

export function getRequestLanguage(request: Request): Language {
  return request.acceptsLanguages(...LANGUAGES) === 'uk' ? 'uk' : 'en';
}

export function createRequestContext(context: AppContext, request: Request): RequestContext {
  return { ...context, language: getRequestLanguage(request), ipAddress: request.ip ?? 'unknown' };
}

export async function createUserContext(
  context: AppContext,
  request: Request,
): Promise<UserContext> {
  const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const identity = await verifyAccessToken(context, accessToken);
  return { ...createRequestContext(context, request), ...identity };
}
