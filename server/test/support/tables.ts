import { sql } from 'drizzle-orm';
import type { Database } from '../../src/db/client.js';

/** Every row of every table, as JSON text. */
export async function readAllRows(db: Database) {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  const rowsByTable = new Map<string, string[]>();
  for (const { name } of tables.rows) {
    const { rows } = await db.execute<{ json: string }>(
      sql`select to_jsonb(stored_row)::text as json from ${sql.identifier(name)} stored_row`,
    );
    rowsByTable.set(name, rows.map((row) => row.json).sort());
  }
  return rowsByTable;
}
