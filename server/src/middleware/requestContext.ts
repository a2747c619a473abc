import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

import type { AppContext, RequestContext, UserContext } from '../config/context.js';
import { type Language, LANGUAGES } from '../locales/index.js';
import { verifyAccessToken } from '../services/auth/accessTokens.js';

export function getRequestLanguage(request: Request): Language {
  return request.acceptsLanguages(...LANGUAGES) === 'uk' ? 'uk' : 'en';
}

/** An IPv6 client chooses its address within a /64 network, so that prefix identifies it. */
function getClientAddress({ ip = 'unknown' }: Request): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}

export function createRequestContext(context: AppContext, request: Request): RequestContext {
  return {
    ...context,
    language: getRequestLanguage(request),
    ipAddress: getClientAddress(request),
  };
}

export async function createUserContext(
  context: AppContext,
  request: Request,
): Promise<UserContext> {
  const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const identity = await verifyAccessToken(context, accessToken);
  return { ...createRequestContext(context, request), ...identity };
}
