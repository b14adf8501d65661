import {
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { RoutePoint } from '../../modules/courses/route.js';
import { races } from './races.js';
import { users } from './users.js';

const raceDayColumns = {
  raceId: text()
    .notNull()
    .references(() => races.id, { onDelete: 'cascade' }),
  raceDate: date().notNull(),
};

/**
 * Counts the runs that passed through a grid cell. There is no row for a run and no time of day,
 * since a series of times could be matched to a runner's published splits.
 */
export const courseObservations = pgTable(
  'course_observations',
  {
    ...raceDayColumns,
    distM: integer().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    runCount: integer().notNull(),
    walkingCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.raceId, table.raceDate, table.distM, table.lat, table.lon] }),
  ],
);

/** Limits an account to one run for each race day. It does not say which cells the run counted in. */
export const courseContributions = pgTable(
  'course_contributions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    ...raceDayColumns,
  },
  (table) => [primaryKey({ columns: [table.userId, table.raceId, table.raceDate] })],
);

export const courseCorrections = pgTable('course_corrections', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  ...raceDayColumns,
  status: text().$type<'pending' | 'applied' | 'rejected'>().notNull().default('pending'),
  kind: text().$type<'route_offset' | 'aid_station'>().notNull(),
  startDistM: integer().notNull(),
  endDistM: integer().notNull(),
  /** The runs that support the correction, out of observedCount. */
  runCount: integer().notNull(),
  observedCount: integer().notNull(),
  /** The line that runners took. Empty for an aid station. */
  points: jsonb().$type<RoutePoint[]>().notNull(),
});

export type CorrectionRow = typeof courseCorrections.$inferSelect;
