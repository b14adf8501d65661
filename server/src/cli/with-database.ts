import { loadDatabaseUrl } from '../config.js';
import { createDatabase, withClient, type Database } from '../db/client.js';
import { migrateDatabase } from '../db/migrate.js';

/** Runs a command's `task` on the migrated database at DATABASE_URL. */
export async function withDatabase<Result>(
  task: (db: Database) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = loadDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  return withClient(databaseUrl, (client) => task(createDatabase(client)));
}
