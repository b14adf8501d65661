import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * A query that yields `rows` in the table's column order, for `insert(table).select(...)`. The rows
 * travel as one parameter, whereas `values()` stops at PostgreSQL's limit of 65,535.
 */
export function selectRows<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][],
): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)})
    as records(${sql.join(definitions, sql`, `)})`;
}
