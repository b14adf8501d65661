import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { User } from '../../modules/account/schemas.js';
import { timestamptz } from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lowercase. Null when a platform sign-in gave no address that the account can claim. */
  email: text().unique(),
  isEmailVerified: boolean().notNull().default(false),
  passwordHash: text(),
  displayName: text().notNull(),
  units: text().$type<User['units']>().notNull().default('mi'),
  coachId: text().$type<User['coachId']>().notNull().default('hype'),
  calloutFrequency: text().$type<User['calloutFrequency']>().notNull().default('normal'),
  contributesCourseData: boolean().notNull().default(true),
  memoryResetAt: timestamptz(),
  createdAt: timestamptz().notNull().defaultNow(),
});

export type UserRow = typeof users.$inferSelect;

export const coachMemories = pgTable(
  'coach_memories',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    value: text().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
