import { z } from 'zod';
import {
  calendarDateSchema,
  createBulkSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.ts';
import {
  invoiceStatusSchema,
  invoiceTermSchema,
  termMonthsSchema,
  unsettledRenewalSchema,
} from '../tours/schemas.ts';

export const newRenewalSchema = z.object({
  previousEnd: calendarDateSchema.describe('The end date that the caller saw'),
  termMonths: termMonthsSchema.optional().describe("Replaces the tour's term length"),
  invoiceStatus: invoiceStatusSchema.optional(),
});

export const renewalRequestSchema = newRenewalSchema.extend({ tourId: idSchema });

export const renewalSchema = z
  .object({
    ...unsettledRenewalSchema.shape,
    tourId: idSchema,
    createdBy: idSchema.nullable(),
    createdByName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Renewal' });

export const invoiceStatusChangesSchema = z
  .object({
    tours: createBulkSchema(
      z.object({
        id: idSchema,
        invoiceStatus: invoiceStatusSchema,
        invoiceTerm: invoiceTermSchema.optional(),
        termEndDate: calendarDateSchema
          .nullish()
          .describe('The end date that the caller saw; 409 when the tour has another'),
      }),
    )
      .default([])
      .describe('Without invoiceTerm, the renewal window decides it and a renewal may advance'),
    renewals: createBulkSchema(
      z.object({ id: idSchema, invoiceStatus: invoiceStatusSchema }),
    ).default([]),
  })
  .meta({ id: 'InvoiceStatusChanges' });

export type RenewalRequest = z.infer<typeof renewalRequestSchema>;
export type Renewal = z.infer<typeof renewalSchema>;
export type InvoiceStatusChanges = z.infer<typeof invoiceStatusChangesSchema>;
