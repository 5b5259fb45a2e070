import { formatCount } from '@/lib/pluralize';
import type { ColorName } from '@/theme/tokens';

import type { ExpiryState } from './attention';
import type { InvoiceStatus } from './types';

export const EXPIRY_COLORS: Record<ExpiryState, ColorName> = {
  expired: 'danger',
  expiring: 'warning',
  ok: 'text',
  no_date: 'text-muted',
};

export const INVOICE_STATUS_LABELS: Record<InvoiceStatus, string> = {
  none: 'Not invoiced',
  to_invoice: 'To invoice',
  invoiced: 'Invoiced',
  paid: 'Paid',
};

export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'Ends today';
  return daysLeft < 0
    ? `Expired ${formatCount(-daysLeft, 'day')} ago`
    : `${formatCount(daysLeft, 'day')} left`;
}

/** Returns the question for a stale `invoiced` or `paid` status. */
export function formatStaleStatus(invoiceStatus: InvoiceStatus): string {
  return `${INVOICE_STATUS_LABELS[invoiceStatus]} last term?`;
}
