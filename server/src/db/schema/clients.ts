import { pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.ts';
import { studios } from './studios.ts';

export const clients = pgTable(
  'clients',
  {
    id: defineIdColumn(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    /** From getClientNameKey: names that differ only in case or spacing are one client. */
    nameKey: text().notNull(),
    company: text(),
    email: text(),
    phone: text(),
    notes: text(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [uniqueIndex().on(table.studioId, table.nameKey)],
);
