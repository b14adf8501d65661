import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Config } from '../../config.js';
import { passwordResets, sessions } from '../../db/schema/auth.js';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/errors.js';
import type { Mail } from '../../mailer.js';
import type { RateLimit } from '../../rate-limiter.js';
import { findUserByEmail } from '../account/users.js';
import { hashPassword } from './passwords.js';
import { RESET_CODE_LENGTH, type AuthSession, type ResetConfirmation } from './schemas.js';
import { hashToken, signText } from './secrets.js';
import { createSession } from './sessions.js';

const CODE_TTL_MINUTES = 15;
const MAX_ATTEMPT_COUNT = 5;
const RESET_MAIL_LIMIT: RateLimit = { name: 'reset emails', maxCount: 5, windowSec: 3600 };

function createInvalidCodeError(): HttpError {
  return new HttpError(400, 'invalid_reset_code', 'code is incorrect, already used or expired');
}

/** Keyed, because a plain hash of a short code can be reversed by trying every code. */
function hashCode(config: Config, userId: string, code: string): string {
  return signText(config, 'reset-code', `${userId}:${code.replaceAll(/[\s-]/g, '')}`);
}

function composeResetMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Milecall reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in Milecall within ${CODE_TTL_MINUTES} minutes to choose a new password.`,
      "If you didn't ask for this, ignore this email. Your password stays the same.",
    ].join('\n\n'),
  };
}

export async function requestPasswordReset(
  dependencies: Dependencies,
  email: string,
): Promise<void> {
  const { config, db, clock, logger, mailer, rateLimiter } = dependencies;
  if (!mailer) throw new HttpError(400, 'not_configured', 'This server cannot send email');
  await rateLimiter.consume(RESET_MAIL_LIMIT, hashToken(email));
  const user = await findUserByEmail(db, email);
  if (!user) return;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const reset = {
    codeHash: hashCode(config, user.id, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), CODE_TTL_MINUTES),
  };
  await db
    .insert(passwordResets)
    .values({ userId: user.id, ...reset })
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });

  await mailer.send(composeResetMail(email, code)).catch((error: unknown) => {
    logger.error({ err: error }, 'Sending a reset email failed');
    throw new HttpError(503, 'unavailable', 'The email could not be sent; retry later');
  });
}

/** Counts the attempt in one statement, so that parallel guesses cannot pass MAX_ATTEMPT_COUNT. */
async function claimAttempt({ db, clock }: Dependencies, userId: string): Promise<boolean> {
  const result = await db
    .update(passwordResets)
    .set({ attemptCount: sql`${passwordResets.attemptCount} + 1` })
    .where(
      and(
        eq(passwordResets.userId, userId),
        lt(passwordResets.attemptCount, MAX_ATTEMPT_COUNT),
        gt(passwordResets.expiresAt, clock.now()),
      ),
    );
  return result.rowCount === 1;
}

async function redeemCode(
  dependencies: Dependencies,
  userId: string,
  code: string,
): Promise<boolean> {
  if (!(await claimAttempt(dependencies, userId))) return false;
  const codeHash = hashCode(dependencies.config, userId, code);
  const result = await dependencies.db
    .delete(passwordResets)
    .where(and(eq(passwordResets.userId, userId), eq(passwordResets.codeHash, codeHash)));
  return result.rowCount === 1;
}

export async function confirmPasswordReset(
  dependencies: Dependencies,
  { email, code, password }: ResetConfirmation,
): Promise<AuthSession> {
  const { db, events } = dependencies;
  const user = await findUserByEmail(db, email);
  if (!user || !(await redeemCode(dependencies, user.id, code))) throw createInvalidCodeError();

  const passwordHash = await hashPassword(password);
  const revokedSessions = await db.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({ passwordHash, isEmailVerified: true })
      .where(eq(users.id, user.id));
    return transaction.delete(sessions).where(eq(sessions.userId, user.id)).returning();
  });
  for (const { id } of revokedSessions) await events.emit('sessionRevoked', { sessionId: id });
  return createSession(dependencies, user.id);
}
