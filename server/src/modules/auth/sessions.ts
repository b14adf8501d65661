import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Config } from '../../config.js';
import { sessions } from '../../db/schema/auth.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/errors.js';
import { getUser } from '../account/users.js';
import { ACCESS_TOKEN_TTL_SEC, signAccessToken } from './access-tokens.js';
import type { AuthSession } from './schemas.js';
import { createRandomToken, hashToken, signText } from './secrets.js';

// Longer than a year, so that a session survives between annual races.
const SESSION_IDLE_TTL_DAYS = 400;

/** The signature distinguishes a replayed token, which revokes its session, from a forged one. */
function formatRefreshToken(config: Config, sessionId: string, secret: string): string {
  const payload = `${sessionId}.${secret}`;
  return `${payload}.${signText(config, 'refresh-token', payload)}`;
}

function findSessionId(config: Config, refreshToken: string): string | undefined {
  const [sessionId = '', secret = ''] = refreshToken.split('.');
  // Comparing digests keeps the comparison's timing independent of the signature.
  const expectedHash = hashToken(formatRefreshToken(config, sessionId, secret));
  return hashToken(refreshToken) === expectedHash ? sessionId : undefined;
}

function createInvalidTokenError(): HttpError {
  return new HttpError(401, 'invalid_refresh_token', 'refreshToken is invalid, revoked or expired');
}

async function toAuthSession(
  { config, db }: Dependencies,
  session: { id: string; userId: string },
  refreshToken: string,
): Promise<AuthSession> {
  return {
    accessToken: await signAccessToken(config, session.userId, session.id),
    expiresInSec: ACCESS_TOKEN_TTL_SEC,
    refreshToken,
    user: await getUser(db, session.userId),
  };
}

export async function createSession(
  dependencies: Dependencies,
  userId: string,
): Promise<AuthSession> {
  const { config, db, clock } = dependencies;
  const id = randomUUID();
  const refreshToken = formatRefreshToken(config, id, createRandomToken());
  await db.insert(sessions).values({
    id,
    userId,
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: addDays(clock.now(), SESSION_IDLE_TTL_DAYS),
  });
  return toAuthSession(dependencies, { id, userId }, refreshToken);
}

export async function revokeSession(
  { config, db, events }: Dependencies,
  refreshToken: string,
): Promise<void> {
  const sessionId = findSessionId(config, refreshToken);
  if (!sessionId) return;
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  await events.emit('sessionRevoked', { sessionId });
}

/**
 * Rotates the refresh token. The successor is derived from its predecessor, so a retry after a lost
 * response gets the same successor until that one is used. Any older token revokes the session.
 */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<AuthSession> {
  const { config, db, clock } = dependencies;
  const sessionId = findSessionId(config, refreshToken);
  if (!sessionId) throw createInvalidTokenError();

  const nextSecret = signText(config, 'refresh-rotation', refreshToken);
  const nextToken = formatRefreshToken(config, sessionId, nextSecret);
  const nextHash = hashToken(nextToken);
  const [session] = await db
    .update(sessions)
    .set({ refreshTokenHash: nextHash, expiresAt: addDays(clock.now(), SESSION_IDLE_TTL_DAYS) })
    .where(
      and(
        eq(sessions.id, sessionId),
        inArray(sessions.refreshTokenHash, [hashToken(refreshToken), nextHash]),
        gt(sessions.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (session) return toAuthSession(dependencies, session, nextToken);

  await revokeSession(dependencies, refreshToken);
  throw createInvalidTokenError();
}
