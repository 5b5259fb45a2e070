import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.ts';
import { studios } from './studios.ts';

export const inviteStatusEnum = pgEnum('invite_status', ['pending', 'accepted', 'revoked']);

export const invites = pgTable(
  'invites',
  {
    id: defineIdColumn(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    /** Lower case. */
    email: text().notNull(),
    status: inviteStatusEnum().notNull().default('pending'),
    isEmailSent: boolean().notNull().default(false),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.studioId),
    uniqueIndex()
      .on(table.email, table.studioId)
      .where(sql`status = 'pending'`),
  ],
);

export type InviteRow = typeof invites.$inferSelect;
