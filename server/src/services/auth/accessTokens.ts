import { createSecretKey } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import jwt from 'jsonwebtoken';
import { z } from 'zod';

import type { AppContext } from '../../config/context.js';
import { logins } from '../../models/auth.js';
import type { UserRow } from '../../models/users.js';
import { AppError } from '../../utils/errors.js';
import { definePreparedQuery } from '../../utils/queries.js';

export interface Identity {
  userId: string;
  loginId: string;
}

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

const claimsSchema = z.object({ sid: z.uuid() });

const getLoginQuery = definePreparedQuery((database) =>
  database
    .select({ userId: logins.userId, loginId: logins.id })
    .from(logins)
    .where(eq(logins.id, sql.placeholder('loginId')))
    .prepare('get_login'),
);

// Given a string, jsonwebtoken first tries to parse it as an asymmetric key, which is slow.
const getSigningKey = memoize((secret: string) => createSecretKey(secret, 'utf8'));

function getEpochSeconds(context: AppContext): number {
  return Math.floor(context.clock.getNow().getTime() / 1000);
}

export function signAccessToken(
  context: AppContext,
  user: Pick<UserRow, 'id' | 'roles'>,
  loginId: string,
): string {
  const claims = { sub: user.id, sid: loginId, roles: user.roles, iat: getEpochSeconds(context) };
  return jwt.sign(claims, getSigningKey(context.environment.JWT_SECRET), {
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

function readLoginId(context: AppContext, accessToken: string): string {
  try {
    const claims = jwt.verify(accessToken, getSigningKey(context.environment.JWT_SECRET), {
      algorithms: ['HS256'],
      clockTimestamp: getEpochSeconds(context),
    });
    return claimsSchema.parse(claims).sid;
  } catch {
    throw new AppError(401, 'unauthorized', 'The bearer token is missing, invalid or expired');
  }
}

/** Rejects a token whose login was revoked, even before the token expires. */
export async function verifyAccessToken(
  context: AppContext,
  accessToken: string,
): Promise<Identity> {
  const loginId = readLoginId(context, accessToken);
  const [identity] = await getLoginQuery(context.database).execute({ loginId });
  if (!identity) throw new AppError(401, 'unauthorized', `loginId=${loginId} is revoked`);
  return identity;
}
