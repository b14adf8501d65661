import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { createDatabase, withAdvisoryLock } from './client.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return withAdvisoryLock(databaseUrl, 'migrate', (client) =>
    migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
