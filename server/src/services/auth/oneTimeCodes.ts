import { createHmac, randomInt } from 'node:crypto';

import { and, eq, gt, lt, lte, type SQL, sql } from 'drizzle-orm';
import moment from 'moment-timezone';

import { AUTH_RATE_LIMITS } from './authRateLimits.js';
import type { AppContext, RequestContext } from '../../config/context.js';
import { getTranslator } from '../../locales/index.js';
import { type OneTimeCodeRow, oneTimeCodes } from '../../models/auth.js';
import { AppError, RuleError } from '../../utils/errors.js';
import { consumeRateLimit } from '../rateLimits.js';

type CodeKey = Pick<OneTimeCodeRow, 'email' | 'purpose'>;

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const REQUEST_INTERVAL_SECONDS = 60;

// An unkeyed hash of six digits could be reversed by enumeration from a database dump.
function hashCode({ environment }: AppContext, { email, purpose }: CodeKey, code: string): string {
  return createHmac('sha256', environment.JWT_SECRET)
    .update(`${purpose}:${email}:${code}`)
    .digest('base64url');
}

function matchCodeKey({ email, purpose }: CodeKey): SQL | undefined {
  return and(eq(oneTimeCodes.email, email), eq(oneTimeCodes.purpose, purpose));
}

/** Returns whether `code` was the stored one. Of parallel calls, only one returns true. */
async function deleteCode(context: AppContext, key: CodeKey, code: string): Promise<boolean> {
  const { rowCount } = await context.database
    .delete(oneTimeCodes)
    .where(and(matchCodeKey(key), eq(oneTimeCodes.codeHash, hashCode(context, key, code))));
  return rowCount === 1;
}

async function storeCode(context: AppContext, key: CodeKey, code: string): Promise<void> {
  const now = context.clock.getNow();
  const values = {
    codeHash: hashCode(context, key, code),
    attemptCount: 0,
    expiresAt: moment(now).add(CODE_LIFETIME_MINUTES, 'minutes').toDate(),
    createdAt: now,
  };
  const intervalStart = moment(now).subtract(REQUEST_INTERVAL_SECONDS, 'seconds').toDate();
  const { rowCount } = await context.database
    .insert(oneTimeCodes)
    .values({ ...key, ...values })
    .onConflictDoUpdate({
      target: [oneTimeCodes.email, oneTimeCodes.purpose],
      set: values,
      setWhere: lte(oneTimeCodes.createdAt, intervalStart),
    });
  if (rowCount === 0) {
    throw new AppError(
      429,
      'code_requested_recently',
      `The previous code with purpose=${key.purpose} is newer than intervalSeconds=${REQUEST_INTERVAL_SECONDS}`,
    );
  }
}

/** Replaces the code of `key` and mails it in the request's language. Call it outside a transaction. */
export async function sendCode(context: RequestContext, key: CodeKey): Promise<void> {
  await consumeRateLimit(context, AUTH_RATE_LIMITS.codeRequestsPerIp, context.ipAddress);
  await consumeRateLimit(context, AUTH_RATE_LIMITS.codeRequestsPerEmail, key.email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await storeCode(context, key, code);

  const t = getTranslator(context.language);
  try {
    await context.mailer.sendMail({
      to: key.email,
      subject: t(`accounts.codeMail.${key.purpose}.subject`, { code }),
      text: t(`accounts.codeMail.${key.purpose}.text`, { code, minutes: CODE_LIFETIME_MINUTES }),
    });
  } catch (error) {
    // An SMTP error's message can quote the recipient's address, so only its code is logged.
    const smtpErrorCode = error instanceof Error && 'code' in error ? error.code : undefined;
    context.logger.warn({ smtpErrorCode, purpose: key.purpose }, 'Code delivery failed');
    await deleteCode(context, key, code);
    throw new AppError(503, 'mail_unavailable', 'The SMTP server did not accept the message');
  }
}

/**
 * `sendCode` after a committed write, whose response must not fail on a rate limit or an SMTP
 * error. The user can request the code again.
 */
export async function trySendCode(context: RequestContext, key: CodeKey): Promise<void> {
  try {
    await sendCode(context, key);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
  }
}

/**
 * Invalidates `code`, or throws 422 if it is not valid for `key`. Call it outside a transaction,
 * because a rollback would undo the count of a failed attempt.
 */
export async function consumeCode(
  context: RequestContext,
  key: CodeKey,
  code: string,
): Promise<void> {
  await consumeRateLimit(context, AUTH_RATE_LIMITS.codeAttemptsPerIp, context.ipAddress);
  const { rowCount } = await context.database
    .update(oneTimeCodes)
    .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
    .where(
      and(
        matchCodeKey(key),
        lt(oneTimeCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(oneTimeCodes.expiresAt, context.clock.getNow()),
      ),
    );
  if (rowCount === 0) {
    throw new RuleError(
      'code_expired',
      `The code with purpose=${key.purpose} is missing, expired or at maxAttemptCount=${MAX_ATTEMPT_COUNT}`,
      { field: 'code' },
    );
  }
  if (!(await deleteCode(context, key, code))) {
    throw new RuleError(
      'code_incorrect',
      `code differs from the one sent with purpose=${key.purpose}`,
      { field: 'code' },
    );
  }
}
