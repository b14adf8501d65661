import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { getErrorCode, isDeadlock } from './errors.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_TRANSACTION_ATTEMPT_COUNT = 3;

/** The pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners a database restart is an uncaught exception: the pool listens only to
  // idle clients, and re-emits their errors.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Cascading deletes lock rows in no fixed order, so PostgreSQL can roll back either of two writers. */
async function retryOnDeadlock<Result>(runTransaction: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runTransaction();
    } catch (error) {
      if (!isDeadlock(error) || attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT) throw error;
    }
  }
}

/** A transaction's `task` runs again after a deadlock, so it must change only the database. */
export function createPooledDatabase(pool: pg.Pool): Database {
  const db = createDatabase(pool);
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();
  // Drizzle never releases a pooled client whose BEGIN fails, so each outage would shrink the pool.
  db.transaction = async (task, config) => {
    const client = await pool.connect();
    try {
      const clientDb = databasesByClient.get(client) ?? createDatabase(client);
      databasesByClient.set(client, clientDb);
      return await retryOnDeadlock(() => clientDb.transaction(task, config));
    } finally {
      client.release();
    }
  };
  return db;
}

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const reason = (error instanceof Error && error.message) || getErrorCode(error);
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}); ` +
        'start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE',
      { cause: error },
    );
  }
}

/** Runs `task` on a connection of its own, outside the pool. */
export async function withClient<Result>(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(databaseUrl);
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}

/** Runs `task` in one process at a time. The lock ends with the connection. */
export function withAdvisoryLock<Result>(
  databaseUrl: string,
  lockName: string,
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return withClient(databaseUrl, async (client) => {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [lockName]);
    return task(client);
  });
}

/** Serializes transactions on a row that may not exist yet. */
export async function lockUntilCommit(transaction: Database, lockName: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}
