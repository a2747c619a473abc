import { randomBytes } from 'node:crypto';

import { and, eq, gt, inArray, isNull, ne, or, type SQL } from 'drizzle-orm';
import moment from 'moment-timezone';

import { type Identity, signAccessToken } from './accessTokens.js';
import { type AppContext, runInTransaction } from '../../config/context.js';
import { logins, refreshTokens } from '../../models/auth.js';
import type { AuthResult } from '../../schemas/auth.js';
import { AppError } from '../../utils/errors.js';
import { calculateSha256 } from '../../utils/hashing.js';
import { getSingleRow } from '../../utils/queries.js';
import { getUser } from '../account/users.js';

const REFRESH_TOKEN_BYTE_COUNT = 32;
const REFRESH_TOKEN_LIFETIME_DAYS = 120;

const identityColumns = { userId: logins.userId, loginId: logins.id };

function matchLoginByToken({ database }: AppContext, tokenHash: string): SQL {
  return inArray(
    logins.id,
    database
      .select({ id: refreshTokens.loginId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, tokenHash)),
  );
}

async function issueTokens(
  context: AppContext,
  { userId, loginId }: Identity,
  predecessorHash: string | null,
): Promise<AuthResult> {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString('base64url');
  await context.database.insert(refreshTokens).values({
    tokenHash: calculateSha256(refreshToken),
    loginId,
    predecessorHash,
    expiresAt: moment.utc(context.clock.getNow()).add(REFRESH_TOKEN_LIFETIME_DAYS, 'days').toDate(),
  });
  const user = await getUser(context, userId);
  return { accessToken: signAccessToken(context, user, loginId), refreshToken, user };
}

/** Signs a user in on one more device. Call it inside a transaction. */
export async function createLogin(context: AppContext, userId: string): Promise<AuthResult> {
  const identity = getSingleRow(
    await context.database
      .insert(logins)
      .values({ userId, createdAt: context.clock.getNow() })
      .returning(identityColumns),
  );
  return issueTokens(context, identity, null);
}

/**
 * Issues a successor of `refreshToken`. A token stays valid until one of its successors is used,
 * so a client that lost the response can repeat the request.
 */
export function rotateRefreshToken(
  appContext: AppContext,
  refreshToken: string,
): Promise<AuthResult> {
  const tokenHash = calculateSha256(refreshToken);
  return runInTransaction(appContext, async (context) => {
    const { database, clock } = context;
    const [identity] = await database
      .select(identityColumns)
      .from(logins)
      .where(matchLoginByToken(context, tokenHash))
      .for('no key update');
    // A separate statement sees the deletions of a rotation that held the lock first.
    const validTokenCount = await database.$count(
      refreshTokens,
      and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, clock.getNow())),
    );
    if (!identity || validTokenCount === 0) {
      throw new AppError(401, 'unauthorized', 'refreshToken is unknown, expired or revoked');
    }

    await database
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.loginId, identity.loginId),
          ne(refreshTokens.tokenHash, tokenHash),
          or(isNull(refreshTokens.predecessorHash), ne(refreshTokens.predecessorHash, tokenHash)),
        ),
      );
    return issueTokens(context, identity, tokenHash);
  });
}

/** Does nothing for an unknown `refreshToken`, so a repeated sign-out succeeds. */
export async function revokeLogin(context: AppContext, refreshToken: string): Promise<void> {
  await context.database
    .delete(logins)
    .where(matchLoginByToken(context, calculateSha256(refreshToken)));
}

export async function revokeUserLogins(
  context: AppContext,
  userId: string,
  exceptLoginId?: string,
): Promise<void> {
  await context.database
    .delete(logins)
    .where(
      and(eq(logins.userId, userId), exceptLoginId ? ne(logins.id, exceptLoginId) : undefined),
    );
}
