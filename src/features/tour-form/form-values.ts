import { z } from 'zod';

import type { Schemas } from '@/api/types';
import type { InvoiceStatus, Tour, TourChanges, TourInput } from '@/features/tours/types';

import type { Host } from './options';

/** Checks only what a request cannot be built without. The server validates every value. */
export const tourFormSchema = z.object({
  url: z.string().trim().min(1, 'Paste the link to the tour.'),
  title: z.string().trim().min(1, 'Enter a title.'),
  /** Null until the user overrides the host that the server detects. */
  host: z.custom<Host>().nullable(),
  clientId: z.string().nullable(),
  termEndDate: z.string().nullable(),
  termMonths: z.string().trim().regex(/^\d*$/, 'Enter whole months.'),
  renewalPrice: z.string().trim(),
  currency: z.string(),
  invoiceStatus: z.custom<InvoiceStatus>(),
  inGallery: z.boolean(),
  notes: z.string(),
});

export type TourFormValues = z.infer<typeof tourFormSchema>;

interface NewTourOptions {
  defaults?: Schemas['TourDefaults'];
  clientId?: string;
  deviceCurrency: string;
}

export function getNewTourValues({
  defaults,
  clientId,
  deviceCurrency,
}: NewTourOptions): TourFormValues {
  return {
    url: '',
    title: '',
    host: null,
    clientId: clientId ?? null,
    termEndDate: null,
    termMonths: defaults?.termMonths?.toString() ?? '',
    renewalPrice: defaults?.renewalPrice ?? '',
    currency: defaults?.currency ?? deviceCurrency,
    invoiceStatus: 'none',
    inGallery: false,
    notes: '',
  };
}

export function getTourValues(tour: Tour): TourFormValues {
  return {
    url: tour.url,
    title: tour.title,
    host: null,
    clientId: tour.clientId,
    termEndDate: tour.termEndDate,
    termMonths: tour.termMonths?.toString() ?? '',
    renewalPrice: tour.renewalPrice ?? '',
    currency: tour.currency,
    invoiceStatus: tour.invoiceStatus,
    inGallery: tour.inGallery,
    notes: tour.notes ?? '',
  };
}

export function toTourInput(values: TourFormValues): TourInput {
  return {
    ...values,
    host: values.host ?? undefined,
    termMonths: values.termMonths === '' ? null : Number(values.termMonths),
    renewalPrice: values.renewalPrice || null,
    notes: values.notes || null,
  };
}

/** Omits unchanged fields, so that a save cannot revert what a teammate changed meanwhile. */
export function getTourChanges(initialValues: TourFormValues, values: TourFormValues): TourChanges {
  const initialInput = new Map(Object.entries(toTourInput(initialValues)));
  const changedEntries = Object.entries(toTourInput(values)).filter(
    ([name, value]) => value !== initialInput.get(name),
  );
  return Object.fromEntries(changedEntries);
}
