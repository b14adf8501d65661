import { eq, sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import type { Config } from '../../config.js';
import { cachePreparedQuery } from '../../db/prepared-query.js';
import { sessions } from '../../db/schema/auth.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/errors.js';
import { deriveKey } from './secrets.js';

export const ACCESS_TOKEN_TTL_SEC = 15 * 60;
const ALGORITHM = 'HS256';

const getSessionQuery = cachePreparedQuery((db) =>
  db
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session_user'),
);

function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'The access token is missing, invalid or expired');
}

export function signAccessToken(
  config: Config,
  userId: string,
  sessionId: string,
): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setExpirationTime(`${ACCESS_TOKEN_TTL_SEC}s`)
    .sign(deriveKey(config, 'access-token'));
}

async function readSessionId(config: Config, accessToken: string): Promise<string> {
  try {
    const key = deriveKey(config, 'access-token');
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, key, {
      algorithms: [ALGORITHM],
    });
    return payload.sid;
  } catch {
    throw createUnauthorizedError();
  }
}

/**
 * Returns the token's session, or throws a 401. The session lookup makes a sign-out, a password
 * reset or an account deletion take effect before the token expires.
 */
export async function authenticateAccessToken(
  { config, db }: Dependencies,
  accessToken: unknown,
): Promise<{ userId: string; sessionId: string }> {
  if (typeof accessToken !== 'string') throw createUnauthorizedError();
  const sessionId = await readSessionId(config, accessToken);
  const [session] = await getSessionQuery(db).execute({ sessionId });
  if (!session) throw createUnauthorizedError();
  return { userId: session.userId, sessionId };
}
