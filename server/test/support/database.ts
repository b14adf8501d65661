import { createHash } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createTemporaryDatabase, getDatabaseUrl, hasDatabase } from '../../dev/database.js';
import { withAdvisoryLock } from '../../src/db/client.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate.js';

function getTemplateName() {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const hashes = migrations.map((migration) => migration.hash).join();
  return `milecall_template_${createHash('sha256').update(hashes).digest('hex').slice(0, 16)}`;
}

/** Migrates under another name first, so an interrupted run leaves no partial template. */
async function ensureTemplate(templateName: string) {
  await withAdvisoryLock(getDatabaseUrl('postgres'), templateName, async (client) => {
    if (await hasDatabase(client, templateName)) return;
    const partialName = `${templateName}_partial`;
    await client.query(`drop database if exists ${partialName} with (force)`);
    await client.query(`create database ${partialName}`);
    await migrateDatabase(getDatabaseUrl(partialName));
    await client.query(`alter database ${partialName} rename to ${templateName}`);
  });
}

/** Clones the migrated template database. */
export async function createTestDatabase() {
  const templateName = getTemplateName();
  await ensureTemplate(templateName);
  return createTemporaryDatabase(templateName);
}
