import type { Database } from './client.js';

/**
 * Calls `prepare` once for each database handle. For a frequent query, building the SQL and
 * planning it cost more than executing it.
 */
export function cachePreparedQuery<Query>(
  prepare: (db: Database) => Query,
): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queriesByDatabase.get(db) ?? prepare(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}
