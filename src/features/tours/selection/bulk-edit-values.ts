import { z } from 'zod';

import { isApiError } from '@/api/errors';
import { tourFormSchema } from '@/features/tour-form/form-values';

import type { BulkTourChanges, InvoiceStatus, Tour } from '../types';

/** The value of a select field that leaves each tour as it is. */
export const NO_CHANGE = 'no_change';

/** An empty text, a null date or currency, and an undefined `clientId` mean no change. */
const bulkEditSchema = tourFormSchema
  .pick({ termEndDate: true, termMonths: true, renewalPrice: true })
  .extend({
    clientId: z.string().nullish(),
    currency: z.string().nullable(),
    invoiceStatus: z.custom<InvoiceStatus | typeof NO_CHANGE>(),
    gallery: z.enum([NO_CHANGE, 'show', 'hide']),
  });

export type BulkEditValues = z.infer<typeof bulkEditSchema>;

export const UNCHANGED_VALUES: BulkEditValues = {
  clientId: undefined,
  termEndDate: null,
  termMonths: '',
  renewalPrice: '',
  currency: null,
  invoiceStatus: NO_CHANGE,
  gallery: NO_CHANGE,
};

/** Returns the currency of `tours`, or null when they have several. */
export function getSharedCurrency(tours: Tour[]): string | null {
  const currency = tours[0]?.currency ?? null;
  return tours.every((tour) => tour.currency === currency) ? currency : null;
}

export function createBulkEditSchema(tours: Tour[]) {
  return bulkEditSchema.refine(
    ({ renewalPrice, currency }) => renewalPrice === '' || currency || getSharedCurrency(tours),
    { path: ['currency'], error: 'These tours use different currencies. Pick one.' },
  );
}

export function toBulkChanges(values: BulkEditValues): BulkTourChanges {
  return {
    clientId: values.clientId,
    termEndDate: values.termEndDate ?? undefined,
    termMonths: values.termMonths === '' ? undefined : Number(values.termMonths),
    renewalPrice: values.renewalPrice || undefined,
    currency: values.currency ?? undefined,
    invoiceStatus: values.invoiceStatus === NO_CHANGE ? undefined : values.invoiceStatus,
    inGallery: values.gallery === NO_CHANGE ? undefined : values.gallery === 'show',
  };
}

/** Returns the server's errors for this form's fields, which the request nests in `changes`. */
export function getFieldErrors(error: unknown): { field: keyof BulkEditValues; message: string }[] {
  const errors = (isApiError(error) && error.problem.errors) || [];
  return errors.flatMap(({ field, message }) => {
    const name = bulkEditSchema.keyof().safeParse(field.replace('changes.', ''));
    return name.success ? { field: name.data, message } : [];
  });
}
