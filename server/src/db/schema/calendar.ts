import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { studios } from './studios.ts';
import { users } from './users.ts';

export const calendarFeeds = pgTable(
  'calendar_feeds',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    /** Not hashed: the app shows the address again, and it reads only what this database holds. */
    token: text().notNull().unique(),
  },
  (table) => [index().on(table.studioId)],
);
