import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { revokeGrants } from '../auth/platform/grants.js';
import type { AccountUpdate, User } from './schemas.js';
import { assertAcceptableDisplayName, getUser } from './users.js';

export async function updateAccount(
  db: Database,
  userId: string,
  update: AccountUpdate,
): Promise<User> {
  if (update.displayName) assertAcceptableDisplayName(update.displayName);
  if (Object.keys(update).length > 0) {
    await db.update(users).set(update).where(eq(users.id, userId));
  }
  return getUser(db, userId);
}

/** Every table with a user's rows cascades from `users`. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  await revokeGrants(dependencies, userId);
  // A transaction, unlike a single statement, is retried after a deadlock.
  await dependencies.db.transaction((transaction) =>
    transaction.delete(users).where(eq(users.id, userId)),
  );
  await dependencies.events.emit('accountDeleted', { userId });
}
