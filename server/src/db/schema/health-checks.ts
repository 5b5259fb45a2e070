import { bigint, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { FETCH_ERROR_CODES } from '../../outbound/fetch-error.ts';
import { defineInstantColumn } from '../columns.ts';
import { tours } from './tours.ts';

export const CHECK_ERROR_CODES = [
  ...FETCH_ERROR_CODES,
  'http_error',
  'rate_limited',
  'bot_challenge',
] as const;

export const checkResultEnum = pgEnum('check_result', ['ok', 'failed', 'inconclusive']);

export const healthChecks = pgTable(
  'health_checks',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    tourId: uuid()
      .notNull()
      .references(() => tours.id, { onDelete: 'cascade' }),
    checkedAt: defineInstantColumn().notNull(),
    result: checkResultEnum().notNull(),
    httpStatus: integer(),
    error: text({ enum: CHECK_ERROR_CODES }),
  },
  (table) => [index().on(table.tourId, table.id)],
);

export type HealthCheckRow = typeof healthChecks.$inferSelect;
