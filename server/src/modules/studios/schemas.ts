import { z } from 'zod';
import { planEnum } from '../../db/schema/studios.ts';
import { createLineSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { isTimeZone } from '../../lib/calendar-date.ts';

const LEAD_DAY_MESSAGE = 'Use whole days from 0 to 365.';

export const planSchema = z.enum(planEnum.enumValues).meta({ id: 'Plan' });

export const slugSchema = z
  .string()
  .regex(/^[a-z0-9-]*$/, 'Use only lowercase letters, digits and hyphens.')
  .min(3, 'Use at least 3 characters.')
  .max(30, 'Use at most 30 characters.');

const leadDaysSchema = z
  .array(z.int(LEAD_DAY_MESSAGE).min(0, LEAD_DAY_MESSAGE).max(365, LEAD_DAY_MESSAGE))
  .overwrite((leadDays) => [...new Set(leadDays)].sort((first, second) => second - first))
  .max(5, 'Choose up to five lead times.');

export const newStudioSchema = z.object({
  name: createLineSchema(60).min(1, "Enter your studio's name."),
  slug: slugSchema,
  timeZone: z.string().refine(isTimeZone, 'Choose a time zone from the list.'),
});

export const studioChangesSchema = newStudioSchema
  .extend({ reminderLeadDays: leadDaysSchema })
  .partial();

export const studioSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    slug: z.string(),
    timeZone: z.string(),
    plan: planSchema.describe('Free once planExpiresAt has passed'),
    planExpiresAt: instantSchema.nullable(),
    tourLimit: z.int().nullable().describe('Null is unlimited'),
    memberLimit: z.int(),
    hasPaidFeatures: z.boolean(),
    isReadOnly: z.boolean().describe('The caller is a member and the plan includes no members'),
    tourCount: z.int().describe('Includes archived tours'),
    memberCount: z.int(),
    reminderLeadDays: z.array(z.int()),
    galleryUrl: z.string(),
  })
  .meta({ id: 'Studio' });

export type NewStudio = z.infer<typeof newStudioSchema>;
export type StudioChanges = z.infer<typeof studioChangesSchema>;
export type StudioResponse = z.infer<typeof studioSchema>;
