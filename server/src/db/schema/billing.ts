import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../columns.ts';
import { studios } from './studios.ts';

/** The store transactions that a studio has presented, and the plans that the operator has set. */
export const purchases = pgTable(
  'purchases',
  {
    transactionId: text().primaryKey(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    purchasedAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.studioId)],
);
