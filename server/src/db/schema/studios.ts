import { boolean, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns.ts';

export const planEnum = pgEnum('plan', ['free', 'pro', 'studio']);

export const studios = pgTable('studios', {
  id: defineIdColumn(),
  name: text().notNull(),
  slug: text().notNull().unique(),
  timeZone: text().notNull(),
  /** The plan that was bought. getEffectivePlan applies planExpiresAt. */
  plan: planEnum().notNull().default('free'),
  planExpiresAt: defineInstantColumn(),
  reminderLeadDays: integer().array().notNull().default([30, 7]),
  galleryPublished: boolean().notNull().default(false),
  galleryHeadline: text().notNull().default(''),
  accentHex: text().notNull().default('#274b46'),
  createdAt: defineInstantColumn().notNull(),
});

export type StudioRow = typeof studios.$inferSelect;
