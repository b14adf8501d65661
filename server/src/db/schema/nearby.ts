import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

export const landmarks = pgTable(
  'landmarks',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    notability: smallint().notNull(),
    listedYear: smallint(),
    isNationalLandmark: boolean().notNull(),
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
    /** Closed rings of [lon, lat] positions. */
    rings: jsonb().$type<[number, number][][]>().notNull(),
  },
  (table) => [
    index('neighborhoods_bounds_index').using(
      'gist',
      sql`box(point(${table.west}, ${table.south}), point(${table.east}, ${table.north}))`,
    ),
  ],
);

/** The content hash of each imported file, so that an unchanged file is not parsed again. */
export const nearbyImports = pgTable('nearby_imports', {
  fileName: text().primaryKey(),
  contentHash: text().notNull(),
});
