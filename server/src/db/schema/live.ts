import { sql } from 'drizzle-orm';
import {
  boolean,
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
import type { LiveStats } from '../../modules/live/schemas.js';
import { timestamptz } from '../columns.js';
import { runs } from './runs.js';
import { users } from './users.js';

const CASCADE = { onDelete: 'cascade' } as const;

export const shares = pgTable(
  'shares',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    /** Null for Quick Runs. No foreign key: a run's messages outlive a deleted private race. */
    raceId: text(),
    code: text().notNull().unique(),
    /** Null while sharing is off. */
    sharingSince: timestamptz(),
    runId: uuid()
      .unique()
      .references(() => runs.id, { onDelete: 'set null' }),
    /** The linked run's state when it was last handled, with `paused` counted as `running`. */
    runPhase: text().$type<'running' | 'finished' | 'abandoned'>(),
    accessEndsAt: timestamptz(),
    /** Increases with every change that connected sockets must see. */
    revision: integer().notNull().default(0),
    lastMessageSeq: integer().notNull().default(0),
  },
  (table) => [
    unique('shares_owner_unique').on(table.userId, table.raceId).nullsNotDistinct(),
    index('shares_expiry_index')
      .on(table.accessEndsAt)
      .where(sql`${table.sharingSince} is not null`),
  ],
);

export type ShareRow = typeof shares.$inferSelect;

export const follows = pgTable(
  'follows',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    /** The code that the follower entered. It differs from the share's after a revocation. */
    code: text().notNull(),
    shareId: uuid()
      .notNull()
      .references(() => shares.id, CASCADE),
    spotDistM: doublePrecision(),
    createdAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.code] }),
    index('follows_share_index').on(table.shareId),
  ],
);

export type FollowRow = typeof follows.$inferSelect;

export const blocks = pgTable(
  'blocks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    blockedUserId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index('blocks_blocked_user_index').on(table.blockedUserId),
  ],
);

/** The newest position of each shared run. Only the key is indexed, to keep updates cheap. */
export const livePositions = pgTable('live_positions', {
  runId: uuid()
    .primaryKey()
    .references(() => runs.id, CASCADE),
  t: doublePrecision().notNull(),
  receivedAtMs: doublePrecision().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  distanceM: doublePrecision().notNull(),
  paceSecPerKm: doublePrecision(),
  elapsedSec: doublePrecision().notNull(),
  isStopped: boolean().notNull().default(false),
  isOffCourse: boolean().notNull().default(false),
  stats: jsonb().$type<LiveStats>(),
  /** The finish position, which no sample replaces. */
  isFinal: boolean().notNull().default(false),
});

export type PositionRow = typeof livePositions.$inferSelect;

export const spectatorMessages = pgTable(
  'spectator_messages',
  {
    id: uuid().primaryKey(),
    shareId: uuid()
      .notNull()
      .references(() => shares.id, CASCADE),
    seq: integer().notNull(),
    /** Null until the message belongs to a run. */
    runId: uuid().references(() => runs.id, CASCADE),
    senderId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    senderName: text().notNull(),
    isFromSquad: boolean().notNull(),
    text: text(),
    emoji: text(),
    pinnedDistM: doublePrecision(),
    createdAt: timestamptz().notNull(),
    deliveredAt: timestamptz(),
    spokenAt: timestamptz(),
  },
  (table) => [
    unique('spectator_messages_cursor_unique').on(table.shareId, table.seq),
    index('spectator_messages_run_index').on(table.runId),
    index('spectator_messages_sender_index').on(table.senderId, table.shareId),
  ],
);

export type MessageRow = typeof spectatorMessages.$inferSelect;

export const squadLinks = pgTable(
  'squad_links',
  {
    /** The id by which other members know this runner. */
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    raceId: text().notNull(),
    sharing: boolean().notNull(),
    pinnedMemberIds: uuid().array().notNull().default([]),
  },
  (table) => [
    unique('squad_links_member_unique').on(table.userId, table.raceId),
    index('squad_links_race_index').on(table.raceId),
  ],
);
