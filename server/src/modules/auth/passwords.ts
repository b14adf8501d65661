import argon2 from 'argon2';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/errors.js';
import type { RateLimit } from '../../rate-limiter.js';
import { assertAcceptableDisplayName, findUserByEmail } from '../account/users.js';
import type { AuthSession, LogInRequest, SignUpRequest } from './schemas.js';
import { hashToken } from './secrets.js';
import { createSession } from './sessions.js';

// OWASP's argon2id parameters; memoryCost is in KiB.
const HASH_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// The tight limit includes the client's address, so that a stranger cannot lock a runner out.
const CLIENT_ATTEMPT_LIMIT: RateLimit = { name: 'password attempts', maxCount: 10, windowSec: 900 };
const ACCOUNT_ATTEMPT_LIMIT: RateLimit = {
  name: 'password attempts on this account',
  maxCount: 100,
  windowSec: 3600,
};

export function createEmailTakenError(): HttpError {
  return new HttpError(409, 'email_taken', 'An account with this email already exists');
}

/** Keyboards differ in how they encode an accented letter. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(normalizePassword(password), HASH_OPTIONS);
}

async function verifyPassword(password: string, passwordHash?: string | null): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, normalizePassword(password));
  // An unknown email takes as long as a wrong password.
  await hashPassword(password);
  return false;
}

export async function signUp(
  dependencies: Dependencies,
  { password, ...profile }: SignUpRequest,
): Promise<AuthSession> {
  assertAcceptableDisplayName(profile.displayName);
  const [user] = await dependencies.db
    .insert(users)
    .values({ ...profile, passwordHash: await hashPassword(password) })
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (!user) throw createEmailTakenError();
  return createSession(dependencies, user.id);
}

export async function logIn(
  dependencies: Dependencies,
  { email, password }: LogInRequest,
  clientAddress: string,
): Promise<AuthSession> {
  const { db, rateLimiter } = dependencies;
  const accountKey = hashToken(email);
  const clientKey = `${accountKey}:${clientAddress}`;
  await rateLimiter.consume(CLIENT_ATTEMPT_LIMIT, clientKey);
  await rateLimiter.consume(ACCOUNT_ATTEMPT_LIMIT, accountKey);

  const user = await findUserByEmail(db, email);
  const isCorrect = await verifyPassword(password, user?.passwordHash);
  if (!user || !isCorrect) {
    throw new HttpError(401, 'invalid_credentials', 'The email or password is incorrect');
  }
  await rateLimiter.reset(CLIENT_ATTEMPT_LIMIT, clientKey);
  await rateLimiter.reset(ACCOUNT_ATTEMPT_LIMIT, accountKey);
  return createSession(dependencies, user.id);
}
