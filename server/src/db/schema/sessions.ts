import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.ts';
import { users } from './users.ts';

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshedAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    rotatedAt: defineInstantColumn(),
  },
  (table) => [index().on(table.sessionId)],
);
