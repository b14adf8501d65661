import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';

/** Like `inArray`, with one query parameter however many `ids` there are. */
export function isAnyUuid(column: Column, ids: string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
