import type { Tone } from '@/theme/tokens';

import type { ImportField, Outcome } from './types';

export const FIELD_LABELS: Record<ImportField, string> = {
  url: 'Tour link',
  title: 'Title',
  clientName: 'Client',
  termEndDate: 'Term end',
  termMonths: 'Term length',
  renewalPrice: 'Renewal price',
  currency: 'Currency',
  invoiceStatus: 'Invoice status',
  isPaid: 'Paid (yes or no)',
  notes: 'Notes',
  clientCompany: 'Client company',
  clientEmail: 'Client e-mail',
  clientPhone: 'Client phone',
  host: 'Host',
  inGallery: 'In gallery',
  galleryOrder: 'Gallery order',
  isArchived: 'Archived',
  invoiceTerm: 'Invoice is for',
  termAnchorDay: 'Renews on day',
};

/** In the order of the filter chips: what needs a look comes before what needs none. */
export const OUTCOME_PILLS: Record<Outcome, { label: string; tone: Tone }> = {
  invalid: { label: 'Can’t import', tone: 'danger' },
  over_limit: { label: 'Over limit', tone: 'warning' },
  new: { label: 'New', tone: 'success' },
  updated: { label: 'Updated', tone: 'info' },
  existing: { label: 'Already there', tone: 'neutral' },
  duplicate: { label: 'Repeated', tone: 'neutral' },
};
