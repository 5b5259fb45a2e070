import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.ts';
import { studios } from './studios.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A row never changes, and its random id is its public address. */
export const thumbnails = pgTable(
  'thumbnails',
  {
    id: defineIdColumn(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    largeImage: bytea().notNull(),
    smallImage: bytea().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.studioId)],
);
