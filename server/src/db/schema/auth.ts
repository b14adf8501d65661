import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { PlatformIdentity, ProviderName } from '../../modules/auth/schemas.js';
import { timestamptz } from '../columns.js';
import { users } from './users.js';

/** One row for each signed-in phone. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshTokenHash: text().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const passwordResets = pgTable('password_resets', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});

export const platformIdentities = pgTable(
  'platform_identities',
  {
    provider: text().$type<ProviderName>().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The provider's refresh token, encrypted. Kept only to revoke it with the account. */
    encryptedGrant: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const platformNonces = pgTable('platform_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: timestamptz().notNull(),
});

/** A browser sign-in that the provider has confirmed and the app has yet to redeem. */
export const platformCodes = pgTable('platform_codes', {
  codeHash: text().primaryKey(),
  codeChallenge: text().notNull(),
  identity: jsonb().$type<PlatformIdentity>().notNull(),
  expiresAt: timestamptz().notNull(),
});
