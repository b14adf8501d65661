import { and, eq } from 'drizzle-orm';
import { lockUntilCommit, type Database } from '../../../db/client.js';
import { platformIdentities } from '../../../db/schema/auth.js';
import { users } from '../../../db/schema/users.js';
import type { Dependencies } from '../../../dependencies.js';
import { displayNameSchema } from '../../account/schemas.js';
import { findUserByEmail } from '../../account/users.js';
import { containsProfanity } from '../../live/profanity.js';
import { createEmailTakenError } from '../passwords.js';
import type { AuthSession, PlatformIdentity } from '../schemas.js';
import { createSession } from '../sessions.js';

const FALLBACK_DISPLAY_NAME = 'Runner';

function chooseDisplayName(providerName?: string): string {
  const { data: displayName } = displayNameSchema.safeParse(providerName);
  return displayName && !containsProfanity(displayName) ? displayName : FALLBACK_DISPLAY_NAME;
}

async function findLinkedUserId(
  db: Database,
  { provider, subject }: PlatformIdentity,
): Promise<string | undefined> {
  const [link] = await db
    .select({ userId: platformIdentities.userId })
    .from(platformIdentities)
    .where(and(eq(platformIdentities.provider, provider), eq(platformIdentities.subject, subject)));
  return link?.userId;
}

/**
 * Both sides must have verified the email. Anyone can sign up with another person's address, and
 * would otherwise keep a password to the account that its owner then uses.
 */
async function findMergeableUserId(
  db: Database,
  { verifiedEmail }: PlatformIdentity,
): Promise<string | undefined> {
  const user = verifiedEmail ? await findUserByEmail(db, verifiedEmail) : undefined;
  return user?.isEmailVerified ? user.id : undefined;
}

async function insertUser(db: Database, identity: PlatformIdentity): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({
      email: identity.verifiedEmail,
      isEmailVerified: identity.verifiedEmail !== undefined,
      displayName: chooseDisplayName(identity.displayName),
    })
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (!user) throw createEmailTakenError();
  return user.id;
}

async function linkIdentity(db: Database, identity: PlatformIdentity): Promise<string> {
  const { provider, subject, encryptedGrant } = identity;
  await lockUntilCommit(db, `identity:${provider}:${subject}`);
  const userId =
    (await findLinkedUserId(db, identity)) ??
    (await findMergeableUserId(db, identity)) ??
    (await insertUser(db, identity));

  await db
    .insert(platformIdentities)
    .values({ provider, subject, userId, encryptedGrant })
    .onConflictDoUpdate({
      target: [platformIdentities.provider, platformIdentities.subject],
      set: { userId, encryptedGrant },
    });
  return userId;
}

export async function signInWithIdentity(
  dependencies: Dependencies,
  identity: PlatformIdentity,
): Promise<AuthSession> {
  const userId = await dependencies.db.transaction((transaction) =>
    linkIdentity(transaction, identity),
  );
  return createSession(dependencies, userId);
}
