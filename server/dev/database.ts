import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { withAdvisoryLock, withClient } from '../src/db/client.js';

const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/milecall';

export const devDatabaseUrl = process.env.DATABASE_URL || LOCAL_DATABASE_URL;

interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** The URL of another database in the dev database's cluster. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const result = await client.query('select from pg_database where datname = $1', [databaseName]);
  return result.rowCount === 1;
}

export async function ensureDevDatabase(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(devDatabaseUrl).pathname.slice(1));
  await withAdvisoryLock(getDatabaseUrl('postgres'), databaseName, async (client) => {
    if (await hasDatabase(client, databaseName)) return;
    await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}

async function executeInCluster(statement: string): Promise<void> {
  await withClient(getDatabaseUrl('postgres'), (client) => client.query(statement));
}

/** A database for one test file or benchmark. It is empty unless `templateName` is given. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const databaseName = `milecall_temporary_${randomBytes(8).toString('hex')}`;
  await executeInCluster(`create database ${databaseName} template ${templateName}`);
  return {
    url: getDatabaseUrl(databaseName),
    drop: () => executeInCluster(`drop database ${databaseName} with (force)`),
  };
}
