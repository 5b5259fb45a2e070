import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../columns.ts';
import { thumbnails } from './thumbnails.ts';

export const healthEnum = pgEnum('health', ['unknown', 'online', 'offline']);

const DUE_NOW = sql`'epoch'`;

/** What soft-404 detection remembers of a page. */
export interface PageSignature {
  path: string;
  title: string | null;
  imagePath: string | null;
}

/** The columns of `tours` that health checks and link previews maintain. */
export const monitoringColumns = {
  health: healthEnum().notNull().default('unknown'),
  lastCheckedAt: defineInstantColumn(),
  consecutiveFailures: integer().notNull().default(0),
  /** Identifies the current outage. Null unless health is offline. */
  offlineSince: defineInstantColumn(),
  inconclusiveSince: defineInstantColumn(),
  isSoft404: boolean().notNull().default(false),
  /** The page as it looks while the tour is live. */
  acceptedPage: jsonb().$type<PageSignature>(),
  /** The page of the latest successful check, when it looked like a soft 404. */
  suspectPage: jsonb().$type<PageSignature>(),
  /** While a worker holds the tour, this is the end of its lease. */
  nextCheckAt: defineInstantColumn().notNull().default(DUE_NOW),
  thumbnailId: uuid().references(() => thumbnails.id, { onDelete: 'set null' }),
  /** Also a lease. Null once the page has been read or the attempts are used up. */
  nextPreviewAt: defineInstantColumn().default(DUE_NOW),
  previewAttemptCount: integer().notNull().default(0),
};

/** Shared by the partial index and its query, so that the planner can match them. */
export const isPreviewMissing = sql`(thumbnail_id is null or is_title_pending)`;

export function createMonitoringIndexes(
  table: Record<keyof typeof monitoringColumns, ExtraConfigColumn>,
) {
  return [
    index().on(table.nextCheckAt),
    index().on(table.nextPreviewAt).where(isPreviewMissing),
    index().on(table.thumbnailId),
  ];
}
