import { pino } from 'pino';
import { loadDatabaseUrl } from '../config.js';
import { createPool, createPooledDatabase, type Database } from '../db/client.js';
import { migrateDatabase } from '../db/migrate.js';

/** Runs a command's `task` on the migrated database at DATABASE_URL. Queries may be concurrent. */
export async function withDatabase<Result>(
  task: (db: Database) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = loadDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, pino({ level: 'silent' }));
  try {
    return await task(createPooledDatabase(pool));
  } finally {
    await pool.end();
  }
}
