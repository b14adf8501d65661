import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import type { LatLon } from '../../http/fields.js';

type BoxEdges = Record<'west' | 'south' | 'east' | 'north', SQLWrapper | number>;

/** PostgreSQL's built-in box type has a GiST index without any extension. */
export function createBox({ west, south, east, north }: BoxEdges): SQL {
  return sql`box(point(${west}, ${south}), point(${east}, ${north}))`;
}

export const landmarks = pgTable(
  'landmarks',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    fact: text().notNull(),
    notability: smallint().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
  },
  (table) => [index('landmarks_lat_lon_index').on(table.lat, table.lon)],
);

export const neighborhoods = pgTable(
  'neighborhoods',
  {
    id: integer().primaryKey(),
    title: text().notNull(),
    west: doublePrecision().notNull(),
    south: doublePrecision().notNull(),
    east: doublePrecision().notNull(),
    north: doublePrecision().notNull(),
    boundary: json().$type<LatLon[][]>().notNull(),
  },
  (table) => [index('neighborhoods_bounds_index').using('gist', createBox(table))],
);

/** The content hash of each imported file, so that an unchanged file is not parsed again. */
export const nearbyImports = pgTable('nearby_imports', {
  fileName: text().primaryKey(),
  contentHash: text().notNull(),
});
