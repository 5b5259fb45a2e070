import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.ts';
import { studios } from './studios.ts';
import { users } from './users.ts';

/** At most one per user: a new code replaces the previous one. */
export const pairingCodes = pgTable('pairing_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  studioId: uuid()
    .notNull()
    .references(() => studios.id, { onDelete: 'cascade' }),
  codeHash: text().notNull().unique('pairing_codes_code_hash_unique'),
  expiresAt: defineInstantColumn().notNull(),
});

export const pairedBrowsers = pgTable(
  'paired_browsers',
  {
    id: defineIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    tokenHash: text().notNull().unique('paired_browsers_token_hash_unique'),
    createdAt: defineInstantColumn().notNull(),
    lastUsedAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.studioId), index().on(table.userId)],
);
