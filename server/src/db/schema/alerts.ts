import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.ts';
import { CHECK_ERROR_CODES } from './health-checks.ts';
import { sessions } from './sessions.ts';
import { studios } from './studios.ts';
import { tours } from './tours.ts';
import { users } from './users.ts';

export const alertKindEnum = pgEnum('alert_kind', ['expiry', 'offline']);
export const alertChannelEnum = pgEnum('alert_channel', ['push', 'email']);

/** The alert log. Its unique indexes allow one alert per term and lead, and one per outage. */
export const alerts = pgTable(
  'alerts',
  {
    id: defineIdColumn(),
    /** Creation order. It is the list's cursor. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    tourId: uuid()
      .notNull()
      .references(() => tours.id, { onDelete: 'cascade' }),
    kind: alertKindEnum().notNull(),
    // Set for kind 'expiry'. daysLeft is less than leadDays when a missed day was caught up.
    termEndDate: date(),
    leadDays: integer(),
    daysLeft: integer(),
    // Set for kind 'offline', from the check that started the outage.
    offlineSince: defineInstantColumn(),
    httpStatus: integer(),
    error: text({ enum: CHECK_ERROR_CODES }),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.tourId, table.termEndDate, table.leadDays),
    uniqueIndex().on(table.tourId, table.offlineSince),
    index().on(table.studioId, table.sequenceNumber),
  ],
);

const defineAlertIdColumn = () =>
  uuid()
    .notNull()
    .references(() => alerts.id, { onDelete: 'cascade' });

const defineUserIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A row is deleted when the user reads the alert. */
export const unreadAlerts = pgTable(
  'unread_alerts',
  { userId: defineUserIdColumn(), alertId: defineAlertIdColumn() },
  (table) => [primaryKey({ columns: [table.userId, table.alertId] }), index().on(table.alertId)],
);

export const isEmailChannel = sql`channel = 'email'`;

/** Where a user's alerts go: one row per device, and one for their e-mail address. */
export const alertRecipients = pgTable(
  'alert_recipients',
  {
    id: defineIdColumn(),
    userId: defineUserIdColumn(),
    channel: alertChannelEnum().notNull(),
    // Set for channel 'push'. Signing out deletes the session, and this row with it.
    pushToken: text().unique('alert_recipients_push_token_unique'),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'cascade' }),
    isEnabled: boolean().notNull().default(true),
    /** Set while a worker delivers to this recipient. */
    leaseExpiresAt: defineInstantColumn(),
    /** Offline alerts wait until this time after a summary. */
    offlineHoldUntil: defineInstantColumn(),
  },
  (table) => [
    uniqueIndex('alert_recipients_email_unique').on(table.userId).where(isEmailChannel),
    index().on(table.userId),
    index().on(table.sessionId),
  ],
);

const defineRecipientIdColumn = () =>
  uuid()
    .notNull()
    .references(() => alertRecipients.id, { onDelete: 'cascade' });

/** A row is deleted after its alert was sent, or when the alert is no longer true. */
export const pendingDeliveries = pgTable(
  'pending_deliveries',
  { recipientId: defineRecipientIdColumn(), alertId: defineAlertIdColumn() },
  (table) => [
    primaryKey({ columns: [table.recipientId, table.alertId] }),
    index().on(table.alertId),
  ],
);

/** The alerts of the pushes that wait for their device. A summary's rows share one pushId. */
export const storedPushAlerts = pgTable(
  'stored_push_alerts',
  {
    recipientId: defineRecipientIdColumn(),
    alertId: defineAlertIdColumn(),
    pushId: uuid().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recipientId, table.alertId] }),
    index().on(table.alertId),
  ],
);

export type AlertRow = typeof alerts.$inferSelect;
export type AlertChannel = (typeof alertChannelEnum.enumValues)[number];
