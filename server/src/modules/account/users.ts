import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { HttpError, NotFoundError } from '../../http/errors.js';
import { containsProfanity } from '../live/profanity.js';
import { userSchema, type User } from './schemas.js';

export async function getUser(db: Database, userId: string): Promise<User> {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  if (!row) throw new NotFoundError('User');
  return userSchema.parse({ ...row, createdAt: row.createdAt.toISOString() });
}

export async function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return row;
}

/** A display name is shown in Squad and spoken to other runners. */
export function assertAcceptableDisplayName(displayName: string): void {
  if (containsProfanity(displayName)) {
    throw new HttpError(400, 'display_name_rejected', 'displayName contains profanity');
  }
}
