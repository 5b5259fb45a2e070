import {
  bigint,
  boolean,
  date,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.ts';
import { clients } from './clients.ts';
import { createMonitoringIndexes, monitoringColumns } from './monitoring.ts';
import { studios } from './studios.ts';

export const hostEnum = pgEnum('host', ['matterport', 'realsee', 'iguide', 'cloudpano', 'other']);
export const sourceEnum = pgEnum('tour_source', ['app', 'extension']);
export const invoiceTermEnum = pgEnum('invoice_term', ['current', 'next']);
export const invoiceStatusEnum = pgEnum('invoice_status', [
  'none',
  'to_invoice',
  'invoiced',
  'paid',
]);

export const tours = pgTable(
  'tours',
  {
    id: defineIdColumn(),
    /** Creation order, also among the rows of one import. It is the list's cursor. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    url: text().notNull(),
    /** Hash of the link's urlKey, which can be longer than a B-tree index entry. */
    urlKeyHash: text().notNull(),
    host: hostEnum().notNull(),
    hostName: text().notNull(),
    title: text().notNull(),
    /** The title is the link, until the page's title is fetched or the user types one. */
    isTitlePending: boolean().notNull().default(false),
    notes: text(),
    clientId: uuid().references(() => clients.id, { onDelete: 'set null' }),
    termEndDate: date(),
    /** The day of the month that renewals return to after a shorter month. */
    termAnchorDay: integer(),
    /** The studio's date when termEndDate was set. A lead reached earlier sends no reminder. */
    termEndSetOn: date(),
    termMonths: integer(),
    /** Written with exactly the currency's fraction digits, which numeric preserves. */
    renewalPrice: numeric(),
    currency: text().notNull(),
    invoiceStatus: invoiceStatusEnum().notNull().default('none'),
    /** The term that an invoiced or paid status is for. */
    invoiceTerm: invoiceTermEnum().notNull().default('next'),
    inGallery: boolean().notNull().default(false),
    galleryOrder: integer().notNull().default(0),
    source: sourceEnum().notNull().default('app'),
    isArchived: boolean().notNull().default(false),
    ...monitoringColumns,
    createdAt: defineInstantColumn().notNull(),
    updatedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.studioId, table.urlKeyHash),
    index().on(table.studioId, table.sequenceNumber),
    index().on(table.clientId),
    index().on(table.termEndDate),
    ...createMonitoringIndexes(table),
  ],
);

export type TourRow = typeof tours.$inferSelect;
export type InvoiceStatus = TourRow['invoiceStatus'];
