import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { withAdvisoryLock, withClient } from '../src/db/client.js';

const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/milecall';

export const devDatabaseUrl = process.env.DATABASE_URL || LOCAL_DATABASE_URL;

interface TemporaryDatabase {
  name: string;
  url: string;
  /** Drops the database and its clones. */
  drop(): Promise<void>;
}

/** The URL of another database in the dev database's cluster. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** The dev database may not exist yet, and the role may lack access to `postgres`. */
async function findMaintenanceUrl(): Promise<string> {
  const checkUrl = (url: string): Promise<string> => withClient(url, async () => url);
  return checkUrl(getDatabaseUrl('postgres'))
    .catch(() => checkUrl(getDatabaseUrl('template1')))
    .catch(() => checkUrl(devDatabaseUrl));
}

export async function ensureDevDatabase(): Promise<void> {
  const databaseName = decodeURIComponent(new URL(devDatabaseUrl).pathname.slice(1));
  await withAdvisoryLock(await findMaintenanceUrl(), databaseName, async (client) => {
    const result = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (result.rowCount === 1) return;
    await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}

async function dropDatabases(client: pg.Client, namePrefix: string): Promise<void> {
  // DROP DATABASE WITH (FORCE) can fail for a non-superuser while autovacuum is connected.
  await client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
    where starts_with(datname, $1) and usename = session_user`,
    [namePrefix],
  );
  const { rows } = await client.query<{ datname: string }>(
    'select datname from pg_database where starts_with(datname, $1)',
    [namePrefix],
  );
  for (const { datname } of rows) await client.query(`drop database ${datname}`);
}

/** An empty database, or a clone of the temporary database `templateName`. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `${templateName ?? 'milecall_temporary'}_${randomBytes(8).toString('hex')}`;
  const maintenanceUrl = await findMaintenanceUrl();
  await withClient(maintenanceUrl, (client) =>
    client.query(`create database ${name} template ${templateName ?? 'template0'}`),
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => withClient(maintenanceUrl, (client) => dropDatabases(client, name)),
  };
}
