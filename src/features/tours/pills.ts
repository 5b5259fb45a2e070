import { MS_PER_DAY } from '@/lib/dates';
import type { Tone } from '@/theme/tokens';

import { type Attention, type AttentionContext, getAttention } from './attention';
import { formatStaleStatus, INVOICE_STATUS_LABELS } from './labels';
import type { InvoiceStatus, Tour } from './types';

export type TourPill = { label: string; tone: Tone };

const INVOICE_STATUS_TONES: Record<InvoiceStatus, Tone> = {
  none: 'neutral',
  to_invoice: 'primary',
  invoiced: 'info',
  paid: 'success',
};

/** Returns the tour's pills in display order: health, term, invoice, access. */
export function getTourPills(tour: Tour, context: AttentionContext): TourPill[] {
  const attention = getAttention(tour, context);
  const pills: (TourPill | null)[] = [
    getHealthPill(tour, attention),
    getTermPill(tour, attention),
    context.hasPaidFeatures ? getInvoicePill(tour, attention) : null,
    tour.isReadOnly ? { label: 'Read-only', tone: 'neutral' } : null,
  ];
  return pills.filter((pill) => pill !== null);
}

export function getInvoiceStatusPill(invoiceStatus: InvoiceStatus): TourPill {
  return { label: INVOICE_STATUS_LABELS[invoiceStatus], tone: INVOICE_STATUS_TONES[invoiceStatus] };
}

function getHealthPill(tour: Tour, attention: Attention): TourPill | null {
  if (attention.isOffline) return { label: 'Offline', tone: 'danger' };
  if (attention.needsLinkCheck) return { label: 'Check link', tone: 'warning' };
  if (attention.isMonitored && isInconclusiveForADay(tour)) {
    return { label: "Couldn't check", tone: 'neutral' };
  }
  return null;
}

function isInconclusiveForADay({ inconclusiveSince }: Tour): boolean {
  return inconclusiveSince !== null && Date.now() - Date.parse(inconclusiveSince) >= MS_PER_DAY;
}

function getTermPill(tour: Tour, attention: Attention): TourPill | null {
  if (tour.isArchived) return { label: 'Archived', tone: 'neutral' };
  if (attention.needsTermDate) return { label: 'Needs term date', tone: 'neutral' };
  if (!attention.isDue) return null;
  return attention.expiryState === 'expired'
    ? { label: 'Expired', tone: 'danger' }
    : { label: 'Expiring', tone: 'warning' };
}

function getInvoicePill(tour: Tour, attention: Attention): TourPill | null {
  if (attention.isToInvoice) return getInvoiceStatusPill('to_invoice');
  if (attention.isInvoiceStatusStale) {
    return { label: formatStaleStatus(tour.invoiceStatus), tone: 'warning' };
  }

  switch (tour.invoiceStatus) {
    case 'invoiced':
    case 'paid':
      return getInvoiceStatusPill(tour.invoiceStatus);
    case 'to_invoice':
    case 'none':
      return getUnbilledPill(tour, attention);
  }
}

/** For a tour that is not due and has the status `none` or `to_invoice`. */
function getUnbilledPill(tour: Tour, attention: Attention): TourPill | null {
  if (attention.hasUnbilledRenewal) return getInvoiceStatusPill('to_invoice');
  if (tour.isArchived) return null;
  if (tour.invoiceStatus === 'to_invoice') return { label: 'To invoice later', tone: 'neutral' };
  return attention.needsTermDate ? null : getInvoiceStatusPill('none');
}
