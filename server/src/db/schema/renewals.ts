import { bigint, date, index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.ts';
import { invoiceStatusEnum, invoiceTermEnum, tours } from './tours.ts';
import { users } from './users.ts';

export const renewals = pgTable(
  'renewals',
  {
    id: defineIdColumn(),
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    tourId: uuid()
      .notNull()
      .references(() => tours.id, { onDelete: 'cascade' }),
    previousEnd: date().notNull(),
    newEnd: date().notNull(),
    price: numeric(),
    currency: text().notNull(),
    invoiceStatus: invoiceStatusEnum().notNull(),
    /** The tour's values that undo restores. A status set on the renewal replaces the first two. */
    previousInvoiceStatus: invoiceStatusEnum().notNull(),
    previousInvoiceTerm: invoiceTermEnum().notNull(),
    previousTermEndSetOn: date(),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.tourId, table.sequenceNumber), index().on(table.createdBy)],
);

export type RenewalRow = typeof renewals.$inferSelect;
