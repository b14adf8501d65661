import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { LatLon } from '../../http/fields.js';
import type { Route } from '../../modules/courses/route.js';
import type { ProfileRace, Race } from '../../modules/races/schemas.js';
import type { StoredCourse, StoredStations } from '../../modules/races/stored-formats.js';
import { timestamptz } from '../columns.js';
import { users } from './users.js';

export const races = pgTable(
  'races',
  {
    id: text().primaryKey(),
    /** Null for a race that every user sees. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    origin: text().$type<Race['origin']>().notNull(),
    name: text().notNull(),
    aliases: text().array().notNull(),
    date: date().notNull(),
    isDateExpected: boolean().notNull(),
    startsAt: timestamptz(),
    timeZone: text().notNull(),
    city: text().notNull(),
    state: text().notNull(),
    distanceM: doublePrecision().notNull(),
    /** The course before any imported route. The next four columns summarize it for lists. */
    baseCourse: jsonb().$type<StoredCourse>().notNull(),
    baseVersion: text().notNull(),
    thumbnail: jsonb().$type<LatLon[]>().notNull(),
    hasRoute: boolean().notNull(),
    hasSurfaceData: boolean().notNull(),
    /** Covers the facts and the base course, so that a sync can skip an unchanged race. */
    definitionHash: text().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const raceRoutes = pgTable(
  'race_routes',
  {
    id: uuid().primaryKey().defaultRandom(),
    raceId: text()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    /** Null for the shared route, which an operator imported. */
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    route: jsonb().$type<Route>().notNull(),
    version: text().notNull(),
    thumbnail: jsonb().$type<LatLon[]>().notNull(),
    /** Identifies a shared route's file and import options, so that an import can skip it. */
    sourceHash: text(),
  },
  (table) => [
    unique().on(table.raceId, table.ownerId).nullsNotDistinct(),
    index().on(table.ownerId),
  ],
);

/** The route that a user previewed last and has not saved. */
export const routeDrafts = pgTable('route_drafts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  route: jsonb().$type<Route>().notNull(),
  createdAt: timestamptz().notNull(),
});

export const profileRaces = pgTable(
  'profile_races',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    raceId: text()
      .notNull()
      .references(() => races.id, { onDelete: 'cascade' }),
    addedAt: timestamptz().notNull().defaultNow(),
    goalTimeSec: integer(),
    bib: text(),
    pacingStrategy: text().$type<ProfileRace['pacingStrategy']>().notNull().default('even'),
    waveStartsAt: timestamptz(),
    runWalk: jsonb().$type<ProfileRace['runWalk']>(),
    /** Null until the runner confirms the stations. */
    aidStations: jsonb().$type<StoredStations>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.raceId] }), index().on(table.raceId)],
);
