import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const defineIdColumn = () => uuid().primaryKey().defaultRandom();

export const defineInstantColumn = () => timestamp({ withTimezone: true, precision: 3 });
