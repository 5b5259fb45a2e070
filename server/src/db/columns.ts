import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });
