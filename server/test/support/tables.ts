import { sql } from 'drizzle-orm';
import type { Database } from '../../src/db/client.js';

/** Every row of every table, as JSON text. */
export async function readAllRows(db: Database) {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  const columns = tables.rows.map(
    ({ name }) =>
      sql`array(select to_jsonb(stored_row)::text from ${sql.identifier(name)} stored_row order by 1)
        as ${sql.identifier(name)}`,
  );
  const { rows } = await db.execute<Record<string, string[]>>(
    sql`select ${sql.join(columns, sql`, `)}`,
  );
  return new Map(Object.entries(rows[0]));
}
