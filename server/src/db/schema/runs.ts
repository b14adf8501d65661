import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { LatLon } from '../../http/fields.js';
import type { BadgeCode } from '../../modules/badges/schemas.js';
import type { Callout, Run, RunSummary } from '../../modules/runs/schemas.js';
import { timestamptz } from '../columns.js';
import { users } from './users.js';

export const runs = pgTable(
  'runs',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** No foreign key: a run outlives its race, and may be uploaded after the race is deleted. */
    raceId: text(),
    mode: text().$type<Run['mode']>().notNull(),
    state: text().$type<Run['state']>().notNull(),
    title: text().notNull(),
    startedAt: timestamptz().notNull(),
    endedAt: timestamptz(),
    distanceM: doublePrecision().notNull().default(0),
    movingTimeSec: integer().notNull().default(0),
    elapsedTimeSec: integer().notNull().default(0),
    isComplete: boolean().notNull().default(false),
    shareCode: text(),
    thumbnail: jsonb().$type<LatLon[]>().notNull().default([]),
    sampleCount: integer().notNull().default(0),
    /** The phone's clock at the newest upload. */
    updatedAt: timestamptz().notNull().defaultNow(),
    /** The phone's clock at the newest rename. */
    renamedAt: timestamptz(),
    /** The server's clock at the newest upload or sample batch. */
    lastActivityAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    index('runs_history_index').on(table.userId, table.startedAt, table.id),
    index('runs_active_index')
      .on(table.raceId)
      .where(sql`${table.state} in ('running', 'paused')`),
  ],
);

export type RunRow = typeof runs.$inferSelect;

/** The large parts of a run, which History does not read. */
export const runDetails = pgTable('run_details', {
  runId: uuid()
    .primaryKey()
    .references(() => runs.id, { onDelete: 'cascade' }),
  summary: jsonb().$type<RunSummary>(),
  callouts: jsonb().$type<Callout[]>().notNull().default([]),
});

/** One row for each uploaded batch, with one array element for each sample. */
export const sampleBatches = pgTable(
  'sample_batches',
  {
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    /** A digest of `timestampsMs`, which makes a retried upload a conflict. */
    digest: text().notNull(),
    timestampsMs: bigint({ mode: 'number' }).array().notNull(),
    /** Degrees times 10^7, a resolution of about 1 cm. */
    scaledLats: integer().array().notNull(),
    scaledLons: integer().array().notNull(),
    distancesM: real().array().notNull(),
    movingFlags: boolean().array().notNull(),
    accuraciesM: real().array().$type<(number | null)[]>().notNull(),
    altitudesM: real().array().$type<(number | null)[]>().notNull(),
    speedsMps: real().array().$type<(number | null)[]>().notNull(),
    heartRates: smallint().array().$type<(number | null)[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.runId, table.digest] })],
);

/** Keeps a deleted run deleted when a queued upload arrives later. */
export const runTombstones = pgTable(
  'run_tombstones',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    runId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.runId] })],
);

export const badges = pgTable(
  'badges',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    runId: uuid()
      .notNull()
      .references(() => runs.id, { onDelete: 'cascade' }),
    code: text().$type<BadgeCode>().notNull(),
    earnedAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('badges_run_index').on(table.runId, table.code),
    uniqueIndex('badges_one_time_index')
      .on(table.userId, table.code)
      .where(sql`${table.code} in ('first_run', 'first_race')`),
  ],
);
