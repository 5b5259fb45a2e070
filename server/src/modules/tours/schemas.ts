import { z } from 'zod';
import { healthEnum } from '../../db/schema/monitoring.ts';
import { hostEnum, invoiceStatusEnum, invoiceTermEnum, sourceEnum } from '../../db/schema/tours.ts';
import {
  allowEmpty,
  calendarDateSchema,
  createBulkSchema,
  createLineSchema,
  currencySchema,
  idSchema,
  notesSchema,
  storableTextSchema,
} from '../../http/schemas.ts';
import { parseTourLink } from '../links/parse-tour-link.ts';

export const MAX_TITLE_LENGTH = 120;
const TERM_MONTHS_MESSAGE = 'Enter whole months, from 1 to 120.';

export const hostSchema = z.enum(hostEnum.enumValues).meta({ id: 'Host' });
export const invoiceStatusSchema = z
  .enum(invoiceStatusEnum.enumValues)
  .meta({ id: 'InvoiceStatus' });
export const invoiceTermSchema = z
  .enum(invoiceTermEnum.enumValues)
  .meta({ id: 'InvoiceTerm', description: 'The term that an invoiced or paid status is for' });

export const termMonthsSchema = z
  .int(TERM_MONTHS_MESSAGE)
  .min(1, TERM_MONTHS_MESSAGE)
  .max(120, TERM_MONTHS_MESSAGE);

const titleSchema = createLineSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title.');

const linkSchema = storableTextSchema.transform((text, context) => {
  const result = parseTourLink(text);
  if (result.isValid) return result.link;
  context.addIssue(result.message);
  return z.NEVER;
});

const bulkFields = {
  clientId: idSchema.nullable(),
  termEndDate: calendarDateSchema.nullable(),
  termMonths: termMonthsSchema.nullable(),
  renewalPrice: allowEmpty(z.string().max(32, 'This price is too large.')),
  currency: currencySchema,
  invoiceStatus: invoiceStatusSchema,
  inGallery: z.boolean(),
  isArchived: z.boolean(),
};

export const tourChangesSchema = z
  .object({
    url: linkSchema,
    host: hostSchema,
    title: titleSchema,
    notes: notesSchema,
    thumbnailId: idSchema.nullable(),
    ...bulkFields,
  })
  .partial()
  .meta({ id: 'TourChanges' });

export const newTourSchema = z
  .object({ ...tourChangesSchema.shape, url: linkSchema, title: titleSchema })
  .meta({ id: 'NewTour' });

export const bulkDeleteSchema = z.object({ tourIds: createBulkSchema(idSchema) });

export const bulkUpdateSchema = bulkDeleteSchema.extend({
  changes: z.object(bulkFields).partial().meta({ id: 'BulkTourChanges' }),
});

export const unsettledRenewalSchema = z
  .object({
    id: idSchema,
    previousEnd: z.iso.date(),
    newEnd: z.iso.date(),
    price: z.string().nullable(),
    currency: z.string(),
    invoiceStatus: invoiceStatusSchema,
  })
  .meta({ id: 'UnsettledRenewal' });

export const tourDefaultsSchema = z
  .object({
    termMonths: z.int().nullable(),
    renewalPrice: z.string().nullable(),
    currency: z
      .string()
      .nullable()
      .describe('Null until the studio has a tour with a term or price'),
  })
  .meta({ id: 'TourDefaults' });

export const tourSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    host: hostSchema,
    hostName: z.string().describe("The platform's name, or the domain"),
    title: z.string(),
    notes: z.string().nullable(),
    clientId: idSchema.nullable(),
    clientName: z.string().nullable(),
    termEndDate: z.iso.date().nullable(),
    termAnchorDay: z.int().nullable().describe('The day of the month that renewals return to'),
    termMonths: z.int().nullable(),
    nextTermEndDate: z.iso.date().nullable().describe('termEndDate after one more renewal'),
    renewalPrice: z.string().nullable(),
    currency: z.string(),
    invoiceStatus: invoiceStatusSchema,
    invoiceTerm: invoiceTermSchema,
    renewalInvoiceStatus: invoiceStatusSchema.describe('The default status of the next renewal'),
    unsettledRenewals: z.array(unsettledRenewalSchema).describe('Oldest first'),
    health: z.enum(healthEnum.enumValues),
    lastCheckedAt: z.iso.datetime().nullable(),
    consecutiveFailures: z.int(),
    isSoft404: z.boolean(),
    inconclusiveSince: z.iso.datetime().nullable(),
    thumbnailUrl: z.string().nullable(),
    inGallery: z.boolean(),
    galleryOrder: z.int(),
    source: z.enum(sourceEnum.enumValues),
    isArchived: z.boolean(),
    isReadOnly: z.boolean(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Tour' });

export type Tour = z.infer<typeof tourSchema>;
export type NewTour = z.infer<typeof newTourSchema>;
export type TourChanges = z.infer<typeof tourChangesSchema>;
export type UnsettledRenewal = z.infer<typeof unsettledRenewalSchema>;
