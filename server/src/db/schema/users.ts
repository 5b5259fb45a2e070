import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.ts';
import { studios } from './studios.ts';

export const roleEnum = pgEnum('role', ['owner', 'member']);

export const users = pgTable(
  'users',
  {
    id: defineIdColumn(),
    googleSubject: text().notNull().unique('users_google_subject_unique'),
    /** Lower case. */
    email: text().notNull(),
    displayName: text().notNull(),
    /** studioId and role are null until the user creates or joins a studio. */
    studioId: uuid().references(() => studios.id, { onDelete: 'cascade' }),
    role: roleEnum(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.studioId), index().on(table.email)],
);

export type UserRow = typeof users.$inferSelect;
