import type { Database } from '../src/db/client.js';
import { users } from '../src/db/schema/users.js';
import { hashPassword } from '../src/modules/auth/passwords.js';

export const TEST_PASSWORD = 'milecall-dev';

export const TEST_LOGINS = [
  { email: 'runner@example.com', displayName: 'Test Runner' },
  { email: 'supporter@example.com', displayName: 'Test Supporter' },
];

export async function seedTestLogins(db: Database): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  await db
    .insert(users)
    .values(TEST_LOGINS.map((login) => ({ ...login, passwordHash })))
    .onConflictDoNothing();
}
